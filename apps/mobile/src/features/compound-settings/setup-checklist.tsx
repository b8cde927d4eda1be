import type { SetupStatus } from '@homeward/contracts/compound-settings';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { RowGroup, Section } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useSetupStatus } from './queries';
import { OPTIONAL_STEPS, REQUIRED_STEPS, type SetupStep } from './setup-steps';

interface StepRowProps {
  step: SetupStep;
  isDone: boolean;
  isNext: boolean;
}

function StepRow({ step: { name, icon, path }, isDone, isNext }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`compoundSettings.setup.steps.${name}.title`);
  if (isDone) {
    return (
      <ListRow
        icon="check-bold"
        title={title}
        value={t('compoundSettings.setup.done')}
        onPress={() => router.push(path)}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone={isNext ? 'solid' : 'neutral'}
      title={title}
      subtitle={t(`compoundSettings.setup.steps.${name}.hint`)}
      trailing={isNext && <Badge tone="primary" label={t('compoundSettings.setup.next')} />}
      onPress={() => router.push(path)}
    />
  );
}

function StepList({ status }: { status: SetupStatus }): ReactElement {
  const { t } = useTranslation();
  const remainingSteps = REQUIRED_STEPS.filter(({ name }) => !status[name]);

  function renderStep(step: SetupStep): ReactElement {
    return (
      <StepRow
        key={step.name}
        step={step}
        isDone={status[step.name]}
        isNext={step === remainingSteps[0]}
      />
    );
  }

  return (
    <>
      <FigureCard
        label={t('compoundSettings.setup.title')}
        figure={`${REQUIRED_STEPS.length - remainingSteps.length} / ${REQUIRED_STEPS.length}`}
        caption={t('compoundSettings.setup.remaining', { count: remainingSteps.length })}
      />
      <RowGroup>{REQUIRED_STEPS.map(renderStep)}</RowGroup>
      <Section title={t('compoundSettings.setup.optional')}>
        <RowGroup>{OPTIONAL_STEPS.map(renderStep)}</RowGroup>
      </Section>
    </>
  );
}

export function SetupChecklist(): ReactElement {
  const statusQuery = useSetupStatus();
  const { refetch } = statusQuery;
  // Each step is done on another screen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <QueryContent query={statusQuery}>{(status) => <StepList status={status} />}</QueryContent>
  );
}
