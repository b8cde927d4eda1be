import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BindingProvider, useBindingsByPreference } from '../bindings/binding-selection';
import { BindingStatusScreen } from '../bindings/binding-status-screen';
import { FirstCompoundSearchScreen } from '../compounds/compound-search-screen';
import { LockedTiles } from '../home/tiles';
import { useQrKeySync } from '../qr-codes/queries';
import { SCREEN_OPTIONS } from './screen-options';
import { TabBar } from './tab-bar';
import { useQuickActions } from './use-quick-actions';

export function TabsLayout(): ReactElement {
  const [binding] = useBindingsByPreference();
  useQrKeySync();
  useQuickActions();

  if (!binding) return <FirstCompoundSearchScreen />;
  if (binding.status !== 'active')
    return (
      <BindingStatusScreen binding={binding}>
        <LockedTiles binding={binding} />
      </BindingStatusScreen>
    );

  const isStaff = binding.role === 'staff';
  return (
    <BindingProvider binding={binding}>
      <Tabs
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => <TabBar {...props} isStaff={isStaff} />}
      >
        <Tabs.Protected guard={!isStaff} redirectTo="console">
          <Tabs.Screen name="index" />
          <Tabs.Screen name="doors" />
          <Tabs.Screen name="community" />
        </Tabs.Protected>
        <Tabs.Protected guard={isStaff} redirectTo="index">
          <Tabs.Screen name="console" />
          <Tabs.Screen name="scan" />
          <Tabs.Screen name="staff-map" />
        </Tabs.Protected>
        <Tabs.Screen name="me" />
      </Tabs>
    </BindingProvider>
  );
}
