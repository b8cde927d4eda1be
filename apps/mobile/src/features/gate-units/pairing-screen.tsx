import { selectedIdSchema } from '@homeward/contracts/common';
import type { Door } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { FieldError } from '../../ui/form/field-frame';
import { FormScreen } from '../../ui/form/form-screen';
import { type Field, useForm } from '../../ui/form/use-form';
import { RadioRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { Screen, ScrollContent } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { DOOR_ICONS } from '../doors/door-labels';
import { NoDoorsState } from '../doors/no-doors-state';
import { useCompoundDoors } from '../doors/queries';
import { PairingProgress } from './pairing-progress';
import { useCreatePairingCode } from './queries';

function DoorField({ field, doors }: { field: Field<string>; doors: Door[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('gateUnits.door')}>
      <FieldError error={field.error} />
      <RowGroup>
        {doors.map(({ id, kind, name }) => (
          <RadioRow
            key={id}
            icon={DOOR_ICONS[kind]}
            title={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function GateUnitPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const doorsQuery = useCompoundDoors();
  const createPairingCode = useCreatePairingCode();
  const form = useForm({
    schema: z.object({ doorId: selectedIdSchema }),
    initialValues: { doorId: '' },
    onSubmit: createPairingCode.mutateAsync,
  });
  const title = t('gateUnits.add');

  if (createPairingCode.data) {
    return (
      <Screen title={title} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
        <ScrollContent>
          <PairingProgress pairing={createPairingCode.data} onRestart={form.submitForm} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <QueryGate title={title} query={doorsQuery}>
      {(doors) =>
        doors.length === 0 ? (
          <Screen title={title}>
            <ScrollContent>
              <NoDoorsState />
            </ScrollContent>
          </Screen>
        ) : (
          <FormScreen title={title} form={form} submitLabel={t('gateUnits.createCode')}>
            <DoorField field={form.fields.doorId} doors={doors} />
          </FormScreen>
        )
      }
    </QueryGate>
  );
}
