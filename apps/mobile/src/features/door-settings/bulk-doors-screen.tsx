import { defaultDoorChangeSchema } from '@homeward/contracts/door-settings';
import { type Door, requiredDoorIdsSchema } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useCompoundDoors } from '../doors/queries';
import { CompoundDoorField } from './compound-door-field';
import { useChangeDefaultDoors } from './queries';
import { UnitChoiceField } from './unit-choice-field';

const ACTIONS = ['grant', 'revoke'] as const;

const bulkChangeSchema = defaultDoorChangeSchema
  .pick({ unitIds: true })
  .extend({ action: z.enum(ACTIONS), doorIds: requiredDoorIdsSchema });

function BulkDoorsForm({ doors }: { doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeDefaultDoors = useChangeDefaultDoors();
  const form = useForm({
    schema: bulkChangeSchema,
    initialValues: { action: 'grant', unitIds: [], doorIds: [] },
    async onSubmit({ action, unitIds, doorIds }) {
      await changeDefaultDoors.mutateAsync({
        unitIds,
        addedDoorIds: action === 'grant' ? doorIds : [],
        removedDoorIds: action === 'revoke' ? doorIds : [],
      });
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });
  const { action } = form.values;

  return (
    <FormScreen
      title={t('defaultDoors.changeMany')}
      form={form}
      submitLabel={t(`defaultDoors.actions.${action}`)}
      submitTone={action === 'revoke' ? 'solidError' : undefined}
    >
      <SingleChoiceField
        field={form.fields.action}
        label={t('defaultDoors.action')}
        hint={t('defaultDoors.hint')}
        options={ACTIONS.map((value) => ({ value, label: t(`defaultDoors.actions.${value}`) }))}
      />
      <UnitChoiceField field={form.fields.unitIds} label={t('defaultDoors.units')} />
      <CompoundDoorField field={form.fields.doorIds} doors={doors} />
    </FormScreen>
  );
}

export function BulkDoorsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('defaultDoors.changeMany')} query={useCompoundDoors()}>
      {(doors) => <BulkDoorsForm doors={doors} />}
    </QueryGate>
  );
}
