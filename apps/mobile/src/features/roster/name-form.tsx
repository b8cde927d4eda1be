import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Mutation } from '../../api/query-types';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';

interface NameFormProps {
  title: string;
  label: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  initialName: string;
  mutation: Mutation<{ name: string }>;
  /** Shows which building or unit the form changes. */
  hero: ReactNode;
  deleteButton?: ReactNode;
}

/** Edits the name of a building or a unit. */
export function NameForm(props: NameFormProps): ReactElement {
  const { title, label, schema, initialName, mutation, hero, deleteButton } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({
    schema,
    initialValues: { name: initialName },
    async onSubmit(values) {
      await mutation.mutateAsync(values);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={deleteButton}
    >
      {hero}
      <TextField
        field={form.fields.name}
        label={label}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
