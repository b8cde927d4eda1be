import {
  type Alarm,
  alarmClosureSchema,
  alarmOutcomeSchema,
  MAX_ALARM_NOTE_LENGTH,
} from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { AlarmFacts } from './alarm-facts';
import { AlarmGate } from './alarm-gate';
import { useCloseAlarm } from './queries';

const formSchema = z.object({
  outcome: z.string().pipe(alarmOutcomeSchema),
  note: allowEmpty(alarmClosureSchema.shape.note.unwrap()),
});

function AlarmClosureForm({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeAlarm = useCloseAlarm(alarm);
  const form = useForm({
    schema: formSchema,
    initialValues: { outcome: '', note: '' },
    async onSubmit(closure) {
      await closeAlarm.mutateAsync(closure);
      showToast({ title: t('alarms.headlines.closed') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('alarms.closure.title')}
      form={form}
      submitLabel={t('alarms.closure.submit')}
    >
      <Card>
        <AlarmFacts alarm={alarm} />
      </Card>
      <SingleChoiceField
        field={form.fields.outcome}
        label={t('alarms.closure.outcome')}
        options={alarmOutcomeSchema.options.map((value) => ({
          value,
          label: t(`alarms.outcomes.${value}`),
        }))}
      />
      <TextField
        multiline
        field={form.fields.note}
        label={t('alarms.closure.note')}
        placeholder={t('alarms.closure.noteHint')}
        maxCodePointCount={MAX_ALARM_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

export function AlarmClosureScreen(): ReactElement {
  return <AlarmGate Content={AlarmClosureForm} />;
}
