import { selectedIdSchema } from '@homeward/contracts/common';
import { type Building, roomNumberSchema } from '@homeward/contracts/compounds';
import type { Door } from '@homeward/contracts/doors';
import { doorPasswordSchema } from '@homeward/contracts/passwords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { FigureCard } from '../../ui/figure-card';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { useBinding } from '../bindings/binding-selection';
import { AddressFields } from '../compounds/address-fields';
import { useCompound } from '../compounds/queries';
import { useCompoundDoors } from '../doors/queries';
import { useScanDoor, useSubmitScan } from './queries';
import { Verdict } from './verdict';

const passwordFormSchema = z.object({
  buildingId: selectedIdSchema,
  unitId: selectedIdSchema,
  roomNumber: roomNumberSchema,
  password: doorPasswordSchema,
});

function PasswordCheck({ buildings, door }: { buildings: Building[]; door: Door }): ReactElement {
  const { t } = useTranslation();
  const submitScan = useSubmitScan(door.id);
  const form = useForm({
    schema: passwordFormSchema,
    initialValues: { buildingId: '', unitId: '', roomNumber: '', password: '' },
    onSubmit: (values) => submitScan.mutateAsync({ kind: 'password', ...values }),
  });
  const title = t('scanning.usePassword');

  if (submitScan.data) {
    const footer = (
      <ButtonRow>
        {submitScan.data.result !== 'ok' && (
          <Button tone="primary" label={t('common.retry')} onPress={submitScan.reset} />
        )}
        <Button fill label={t('scanning.next')} onPress={navigateBack} />
      </ButtonRow>
    );
    return (
      <Screen title={title} footer={footer}>
        <ScrollContent>
          <Verdict event={submitScan.data} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('scanning.submitPassword', { doorName: door.name })}
    >
      <FigureCard
        label={t('scanning.door')}
        figure={door.name}
        caption={t('scanning.passwordHint')}
      />
      <AddressFields form={form} buildings={buildings} />
      <TextField
        field={form.fields.password}
        label={t('scanning.password')}
        inputMode="numeric"
        autoComplete="off"
      />
    </FormScreen>
  );
}

export function PasswordCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const compoundQuery = useCompound(useBinding().compound.id);
  const door = useScanDoor();
  const title = t('scanning.usePassword');

  return (
    <QueryGate title={title} query={useCompoundDoors()}>
      {() => (
        <QueryGate title={title} query={compoundQuery}>
          {({ buildings }) =>
            door ? (
              <PasswordCheck buildings={buildings} door={door} />
            ) : (
              <RefusalScreen code="notFound" />
            )
          }
        </QueryGate>
      )}
    </QueryGate>
  );
}
