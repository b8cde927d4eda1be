import {
  phoneCategorySchema,
  type PhoneEntry,
  type PhoneEntryContent,
  phoneEntryContentSchema,
} from '@homeward/contracts/phones';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadedItems } from '../../api/query-types';
import { ConfirmedButton } from '../../ui/confirmation';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import {
  useAddPhoneEntry,
  useDeletePhoneEntry,
  useEditPhoneEntry,
  usePhoneEntries,
} from './queries';

interface PhoneEntryFormProps {
  title: string;
  initialValues: PhoneEntryContent;
  saveEntry: (content: PhoneEntryContent) => Promise<unknown>;
  secondaryAction?: ReactNode;
}

function PhoneEntryForm({
  initialValues,
  saveEntry,
  ...screenProps
}: PhoneEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({
    schema: phoneEntryContentSchema,
    initialValues,
    async onSubmit(content) {
      await saveEntry(content);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen {...screenProps} form={form} submitLabel={t('common.save')}>
      <TextField
        field={form.fields.label}
        label={t('phones.form.label')}
        placeholder={t('phones.form.labelPlaceholder')}
      />
      <TextField field={form.fields.phoneNumber} label={t('phones.form.number')} inputMode="tel" />
      <SingleChoiceField
        field={form.fields.category}
        label={t('phones.form.category')}
        options={phoneCategorySchema.options.map((value) => ({
          value,
          label: t(`phones.categories.${value}`),
        }))}
      />
    </FormScreen>
  );
}

export function NewPhoneEntryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PhoneEntryForm
      title={t('phones.form.create')}
      initialValues={{ category: 'property', label: '', phoneNumber: '' }}
      saveEntry={useAddPhoneEntry().mutateAsync}
    />
  );
}

function PhoneEntryEditor({ entries }: { entries: PhoneEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  // Read once, so that a deleted entry stays visible until the screen has closed.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));
  const editEntry = useEditPhoneEntry(entryId);
  const deleteEntry = useDeletePhoneEntry(entryId);

  if (!entry) return <RefusalScreen code="notFound" />;
  return (
    <PhoneEntryForm
      title={t('phones.form.edit')}
      initialValues={entry}
      saveEntry={editEntry.mutateAsync}
      secondaryAction={
        <ConfirmedButton
          label={t('common.delete')}
          onConfirm={() => deleteEntry.mutateAsync().then(navigateBack)}
          successMessage={t('common.deleted')}
          confirmation={{
            title: t('phones.form.deleteTitle', { label: entry.label }),
            message: t('phones.form.deleteMessage'),
            confirmLabel: t('common.delete'),
          }}
        />
      }
    />
  );
}

export function EditPhoneEntryScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryGate title={t('phones.form.edit')} query={usePhoneEntries()}>
      {(data) => <PhoneEntryEditor entries={getLoadedItems(data)} />}
    </QueryGate>
  );
}
