import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { ChipTabs } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { BindingHeader } from '../bindings/binding-header';
import { useBinding, useHasStaffRole } from '../bindings/binding-selection';
import { useCompoundDoors } from '../doors/queries';
import { WelfareCheckBanner } from '../special-care/welfare-check-banner';
import type { ConsoleSection } from './entries';
import { useConsoleSections } from './sections';

function ConsoleHeader(): ReactElement {
  const { t } = useTranslation();
  const { compound } = useBinding();
  const doors = useCompoundDoors().data ?? [];
  const doorStatus =
    doors.length > 0 &&
    t('console.doorsOnline', {
      onlineCount: doors.filter((door) => door.online).length,
      doorCount: doors.length,
    });

  return (
    <BindingHeader title={t('console.title')} subtitle={joinDetails([compound.name, doorStatus])} />
  );
}

/** Returns the first section that has had waiting items. It stays when its last item is handled. */
function useDefaultSection(sections: ConsoleSection[]): ConsoleSection | undefined {
  const [sectionName, setSectionName] = useState<string>();
  const section = sections.find(
    ({ name, pendingCount = 0 }) => pendingCount > 0 || name === sectionName,
  );
  if (section && section.name !== sectionName) setSectionName(section.name);
  return section ?? sections[0];
}

function ConsoleSections(): ReactElement | null {
  const params = useLocalSearchParams();
  const sections = useConsoleSections();
  const defaultSection = useDefaultSection(sections);
  const currentSection = sections.find(({ name }) => name === params.section) ?? defaultSection;
  if (!currentSection) return null;

  const options = sections.map(({ name, label, pendingCount }) => ({
    value: name,
    label: [label, pendingCount].filter(Boolean).join(' '),
  }));

  return (
    <>
      <ChipTabs
        options={options}
        value={currentSection.name}
        onChange={(section) => router.setParams({ section })}
      />
      <WelfareCheckBanner />
      <currentSection.Content />
    </>
  );
}

export function ConsoleScreen(): ReactElement {
  const { wakeLock } = useServices();
  const binding = useBinding();
  const isGuard = useHasStaffRole('guard');
  useEffect(() => (isGuard ? wakeLock.keepScreenAwake() : undefined), [wakeLock, isGuard]);

  return (
    <Screen header={<ConsoleHeader />}>
      <ConsoleSections key={binding.id} />
    </Screen>
  );
}
