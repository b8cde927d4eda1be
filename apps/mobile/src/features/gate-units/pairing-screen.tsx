import { selectedIdSchema } from '@homeward/contracts/common';
import type { PairingCode } from '@homeward/contracts/gate-units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatClockTime } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { HeroCard, RowGroup } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { Screen, ScrollContent } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Spinner } from '../../ui/spinner';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { toDoorOptions } from '../doors/door-labels';
import { useCompoundDoors } from '../doors/queries';
import { useCreatePairingCode, useGateUnits } from './queries';

function PairingProgress({
  gateUnitId,
  pairingCode,
  pageUrl,
  expiresAt,
}: PairingCode): ReactElement {
  const { t } = useTranslation();
  const isPaired = useGateUnits().data?.some(({ id }) => id === gateUnitId);
  if (isPaired)
    return (
      <StateView
        icon="check-circle-outline"
        title={t('gateUnits.paired.title')}
        message={t('gateUnits.paired.message')}
      />
    );

  return (
    <>
      <HeroCard>
        <Column align="center" gap={6}>
          <Text variant="label" color="onHeroVariant">
            {t('gateUnits.pairingCode')}
          </Text>
          <Text variant="display" color="onHero" isTabular>
            {pairingCode.replace(/\d{3}(?=\d)/g, '$& ')}
          </Text>
          <Text variant="caption" color="onHeroVariant">
            {t('gateUnits.validUntil', { time: formatClockTime(expiresAt) })}
          </Text>
        </Column>
      </HeroCard>
      <RowGroup>
        <ListRow
          icon="numeric-1-circle-outline"
          title={t('gateUnits.openPage')}
          subtitle={pageUrl}
        />
        <ListRow
          icon="numeric-2-circle-outline"
          title={t('gateUnits.enterCode')}
          subtitle={t('gateUnits.waiting')}
          trailing={<Spinner />}
        />
      </RowGroup>
    </>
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
          <PairingProgress {...createPairingCode.data} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <QueryGate title={title} query={doorsQuery}>
      {(doors) => (
        <FormScreen title={title} form={form} submitLabel={t('gateUnits.createCode')}>
          <SingleChoiceField
            field={form.fields.doorId}
            label={t('gateUnits.door')}
            options={toDoorOptions(doors)}
          />
        </FormScreen>
      )}
    </QueryGate>
  );
}
