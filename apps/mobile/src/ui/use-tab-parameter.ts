import { router, useLocalSearchParams } from 'expo-router';

/** Keeps the selected tab in the route's `tab` parameter, so that a link can choose it. */
export function useTabParameter<const Tab extends string>(
  tabs: readonly [Tab, ...Tab[]],
): [Tab, (tab: Tab) => void] {
  const params = useLocalSearchParams();
  return [tabs.find((tab) => tab === params.tab) ?? tabs[0], (tab) => router.setParams({ tab })];
}
