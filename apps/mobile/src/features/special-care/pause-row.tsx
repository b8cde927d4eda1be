import type { CareFlag } from '@homeward/contracts/special-care';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { usePauseChecks } from './resident-queries';

const PAUSE_DAY_COUNTS = [3, 7, 14, 30];
const RESUME_DAY_COUNT = 0;

export function PauseRow({ careFlag }: { careFlag: CareFlag }): ReactElement {
  const { t } = useTranslation();
  const pauseChecks = usePauseChecks();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isPaused = careFlag.pausedUntil !== null;

  function closeSheet(): void {
    setIsSheetVisible(false);
    pauseChecks.reset();
  }

  function renderOption(dayCount: number): ReactElement {
    const isResume = dayCount === RESUME_DAY_COUNT;
    return (
      <Button
        key={dayCount}
        tone={isResume ? 'solid' : 'surface'}
        label={isResume ? t('specialCare.pause.resume') : t('specialCare.pause.days', { dayCount })}
        isLoading={pauseChecks.isPending && pauseChecks.variables === dayCount}
        onPress={() => pauseChecks.mutate(dayCount, { onSuccess: closeSheet })}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="bag-suitcase-outline"
        tone={isPaused ? 'warning' : 'primary'}
        title={t('specialCare.pause.title')}
        subtitle={isPaused ? t('specialCare.pause.activeHint') : t('specialCare.pause.hint')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('specialCare.pause.title')}
        message={t('specialCare.pause.message')}
      >
        <ErrorBanner error={pauseChecks.error} />
        {isPaused && renderOption(RESUME_DAY_COUNT)}
        {PAUSE_DAY_COUNTS.map(renderOption)}
      </Sheet>
    </>
  );
}
