import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { BindingHeader } from '../bindings/binding-header';
import { useBinding } from '../bindings/binding-selection';
import { useCompoundDoors } from '../doors/queries';
import { useConsoleSections } from './sections';

function ConsoleHeader(): ReactElement {
  const { t } = useTranslation();
  const { compound } = useBinding();
  const doors = useCompoundDoors().data;
  const doorStatus =
    doors &&
    t('console.doorsOnline', {
      onlineCount: doors.filter((door) => door.online).length,
      doorCount: doors.length,
    });

  return (
    <BindingHeader
      title={t('console.title')}
      subtitle={[compound.name, doorStatus].filter(Boolean).join(' · ')}
    />
  );
}

export function ConsoleScreen(): ReactElement {
  const binding = useBinding();
  const params = useLocalSearchParams();
  const sections = useConsoleSections();
  const currentSection = sections.find(({ name }) => name === params.section) ?? sections[0];

  const options = sections.map(({ name, label, pendingCount }) => ({
    value: name,
    label: [label, pendingCount].filter(Boolean).join(' '),
  }));

  return (
    <Screen header={<ConsoleHeader />}>
      {currentSection && (
        <>
          <ChipTabs
            options={options}
            value={currentSection.name}
            onChange={(section) => router.setParams({ section })}
          />
          <currentSection.Content key={binding.id} />
        </>
      )}
    </Screen>
  );
}
