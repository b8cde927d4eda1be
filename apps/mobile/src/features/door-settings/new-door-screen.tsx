import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { DoorFields } from './door-fields';
import { createDoorFormSchema, type DoorFormValues, NEW_DOOR_VALUES } from './door-form-values';
import { useAddDoor } from './queries';

interface NewDoorFormProps {
  /** The door that was just added. The form starts with its controller settings. */
  previousValues: DoorFormValues | undefined;
  onAddAnother: (values: DoorFormValues) => void;
}

function NewDoorForm({ previousValues, onAddAnother }: NewDoorFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const addDoor = useAddDoor();
  const [isGrantedToStaff, setIsGrantedToStaff] = useState(true);
  const [addsAnother, setAddsAnother] = useState(previousValues !== undefined);
  const form = useForm({
    schema: createDoorFormSchema(),
    initialValues: { ...NEW_DOOR_VALUES, ...previousValues, name: '', host: '', unitIds: [] },
    async onSubmit({ name, kind, connection, unitIds }): Promise<void> {
      await addDoor.mutateAsync({ name, kind, connection, unitIds, isGrantedToStaff });
      showToast({ title: t('doorSettings.added', { name }) });
      if (addsAnother) onAddAnother(form.values);
      else navigateBack();
    },
  });

  return (
    <FormScreen title={t('doorSettings.add')} form={form} submitLabel={t('common.save')}>
      <DoorFields form={form} />
      <RowGroup>
        <SwitchRow
          field={{ value: isGrantedToStaff, onChange: setIsGrantedToStaff }}
          title={t('doorSettings.grantToStaff')}
        />
        <SwitchRow
          field={{ value: addsAnother, onChange: setAddsAnother }}
          title={t('doorSettings.addAnother')}
          subtitle={t('doorSettings.addAnotherHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function NewDoorScreen(): ReactElement {
  const [previousValues, setPreviousValues] = useState<DoorFormValues>();
  return (
    <NewDoorForm
      key={previousValues?.name}
      previousValues={previousValues}
      onAddAnother={setPreviousValues}
    />
  );
}
