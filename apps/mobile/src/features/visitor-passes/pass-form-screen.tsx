import type { Door } from '@homeward/contracts/doors';
import { MAX_PASS_USE_COUNT, passRequestSchema } from '@homeward/contracts/visitor-passes';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { RowGroup } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormScreen } from '../../ui/form/form-screen';
import { StepperRow } from '../../ui/form/stepper-row';
import { TextField } from '../../ui/form/text-field';
import { moveTimeRange } from '../../ui/form/time-range';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { useBinding } from '../bindings/binding-selection';
import { DoorChoiceField } from '../doors/door-choice-field';
import { useGrantedDoors } from '../doors/queries';
import { getDefaultDoorIds, getPresetValues, PRESET_NAMES, type PresetName } from './presets';
import { useCreatePass } from './queries';

function PassForm({ doors }: { doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const { credentialStore } = useServices();
  const createPass = useCreatePass();
  const { visitorName = t('visitors.presets.guest') } = useLocalSearchParams<{
    visitorName?: string;
  }>();
  const [presetName, setPresetName] = useState<PresetName>('guest');
  const requestId = useRequestId();
  const [serverTime] = useState(() => Date.now() + credentialStore.getState().clockOffsetMs);

  const form = useForm({
    schema: passRequestSchema,
    initialValues: {
      requestId,
      visitorName,
      doorIds: getDefaultDoorIds(doors),
      ...getPresetValues('guest', serverTime),
    },
    async onSubmit(pass) {
      const { id } = await createPass.mutateAsync(passRequestSchema.encode(pass));
      router.replace(`/visitors/${id}`);
    },
  });

  function applyPreset(newPresetName: PresetName): void {
    const hasTypedName = form.values.visitorName !== t(`visitors.presets.${presetName}`);
    setPresetName(newPresetName);
    form.setValues({
      ...getPresetValues(newPresetName, serverTime),
      visitorName: hasTypedName ? form.values.visitorName : t(`visitors.presets.${newPresetName}`),
    });
  }

  function movePass(startsAt: string): void {
    form.setValues(moveTimeRange(form.values, startsAt));
  }

  return (
    <FormScreen title={t('visitors.add')} form={form} submitLabel={t('visitors.form.submit')}>
      <SingleChoiceField
        field={{ value: presetName, onChange: applyPreset }}
        label={t('visitors.form.preset')}
        options={PRESET_NAMES.map((value) => ({ value, label: t(`visitors.presets.${value}`) }))}
      />
      <TextField
        field={form.fields.visitorName}
        label={t('visitors.form.name')}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <DateTimeField
        field={{ ...form.fields.startsAt, onChange: movePass }}
        label={t('visitors.form.startsAt')}
      />
      <DateTimeField
        field={form.fields.endsAt}
        label={t('visitors.form.endsAt')}
        hint={t('visitors.form.durationHint')}
      />
      <RowGroup>
        <StepperRow
          field={form.fields.maxUseCount}
          min={1}
          max={MAX_PASS_USE_COUNT}
          title={t('visitors.form.useCount')}
          subtitle={t('visitors.form.useCountHint')}
        />
      </RowGroup>
      <DoorChoiceField field={form.fields.doorIds} doors={doors} />
    </FormScreen>
  );
}

export function VisitorPassFormScreen(): ReactElement {
  const { t } = useTranslation();
  const doorsQuery = useGrantedDoors();
  if (!useBinding().canInviteVisitors) return <RefusalScreen code="forbidden" />;
  return (
    <QueryGate title={t('visitors.add')} query={doorsQuery}>
      {(doors) => <PassForm doors={doors} />}
    </QueryGate>
  );
}
