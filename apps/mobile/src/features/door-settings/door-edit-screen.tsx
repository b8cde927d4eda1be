import type { DoorSettings } from '@homeward/contracts/door-settings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/api-error';
import { ConfirmedButton } from '../../ui/confirmation';
import { FigureCard } from '../../ui/figure-card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { DoorBadges } from './door-badges';
import { DoorFields } from './door-fields';
import { createDoorFormSchema, toFormValues } from './door-form-values';
import { useDoorSettings, useRemoveDoor, useUpdateDoor } from './queries';

function RemoveDoorButton({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  const removeDoor = useRemoveDoor(door.id);
  // The sheet then shows the refusal, and its button becomes the confirmation.
  const mayAbandonFaces = getErrorCode(removeDoor.error) === 'facesLeftOnTerminal';
  return (
    <ConfirmedButton
      label={t('common.delete')}
      onConfirm={() => removeDoor.mutateAsync({ mayAbandonFaces }).then(navigateBack)}
      successMessage={t('common.deleted')}
      confirmation={{
        icon: 'door-closed-cancel',
        title: mayAbandonFaces
          ? t('doorSettings.abandonFaces.title')
          : t('doorSettings.remove.title', { name: door.name }),
        message: t('doorSettings.remove.message'),
        confirmLabel: mayAbandonFaces ? t('doorSettings.abandonFaces.confirm') : t('common.delete'),
      }}
    />
  );
}

function DoorEditForm({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateDoor = useUpdateDoor(door.id);
  // The footer then shows the refusal, and Save becomes the confirmation.
  const mayAbandonFaces = getErrorCode(updateDoor.error) === 'facesLeftOnTerminal';
  const form = useForm({
    schema: createDoorFormSchema(door),
    initialValues: toFormValues(door),
    async onSubmit(update) {
      await updateDoor.mutateAsync({ ...update, mayAbandonFaces });
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('doorSettings.edit')}
      form={form}
      submitLabel={mayAbandonFaces ? t('doorSettings.abandonFaces.confirm') : t('common.save')}
      submitTone={mayAbandonFaces ? 'solidError' : undefined}
      secondaryAction={<RemoveDoorButton door={door} />}
    >
      <FigureCard label={t(`doorSettings.kinds.${door.kind}`)} figure={door.name}>
        <DoorBadges door={door} />
      </FigureCard>
      <DoorFields form={form} door={door} />
    </FormScreen>
  );
}

export function DoorEditScreen(): ReactElement {
  const { t } = useTranslation();
  const doorQuery = useDoorSettings(useLocalSearchParams<{ doorId: string }>().doorId);
  return (
    <QueryGate title={t('doorSettings.edit')} query={doorQuery}>
      {(door) => <DoorEditForm door={door} />}
    </QueryGate>
  );
}
