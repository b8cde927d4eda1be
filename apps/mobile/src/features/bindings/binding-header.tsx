import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { RadioRow } from '../../ui/list-row';
import { LargeHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { useBindingRowContent } from './binding-labels';
import { useBindingsByPreference } from './binding-selection';
import { useBindings } from './queries';

interface BindingHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** A header whose title opens the compound switcher when the user has several bindings. */
export function BindingHeader(headerProps: BindingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const bindings = useBindings().data ?? [];
  const [currentBinding] = useBindingsByPreference();
  const [, setSelectedBindingId] = usePreference('selectedBindingId');
  const getRowContent = useBindingRowContent();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  function selectBinding(bindingId: string): void {
    setIsSwitcherVisible(false);
    setSelectedBindingId(bindingId);
  }

  function addBinding(): void {
    setIsSwitcherVisible(false);
    router.push('/compounds');
  }

  const titleMenu = { hint: t('bindings.switcher'), onOpen: () => setIsSwitcherVisible(true) };
  return (
    <>
      <LargeHeader {...headerProps} titleMenu={bindings.length > 1 ? titleMenu : undefined} />
      <Sheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
        title={t('bindings.switcher')}
      >
        <RowGroup>
          {bindings.map((binding) => (
            <RadioRow
              key={binding.id}
              {...getRowContent(binding)}
              isSelected={binding.id === currentBinding?.id}
              onPress={() => selectBinding(binding.id)}
            />
          ))}
        </RowGroup>
        <Button tone="primary" icon="plus" label={t('bindings.add')} onPress={addBinding} />
      </Sheet>
    </>
  );
}
