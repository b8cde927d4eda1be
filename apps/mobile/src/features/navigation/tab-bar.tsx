import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FixedAlarmButton } from '../alarms/fixed-alarm-button';

const TAB_ICONS = {
  index: 'home-variant',
  doors: 'key-variant',
  community: 'storefront',
  console: 'view-dashboard',
  scan: 'qrcode-scan',
  'staff-map': 'map',
  me: 'account',
} as const;

type TabName = keyof typeof TAB_ICONS;

const RESIDENT_TABS: TabName[] = ['index', 'doors', 'community', 'me'];
const STAFF_TABS: TabName[] = ['console', 'scan', 'staff-map', 'me'];

function TabButton({
  name,
  state,
  navigateToTab,
}: BottomTabBarProps & { name: TabName }): ReactElement | null {
  const { t } = useTranslation();
  const { sizes } = useAppTheme();
  const styles = useStyles();
  const route = state.routes.find((candidate) => candidate.name === name);
  if (!route) return null;

  const isSelected = route === state.routes[state.index];
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={t(`navigation.tabs.${name}`)}
      aria-selected={isSelected}
      onPress={() => navigateToTab(route.key)}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={color} size={sizes.icon + 4} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(`navigation.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  isStaff,
  ...tabBarProps
}: BottomTabBarProps & { isStaff: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabNames = isStaff ? STAFF_TABS : RESIDENT_TABS;

  const tabs = tabNames.map((name) => <TabButton key={name} name={name} {...tabBarProps} />);
  const middleIndex = tabs.length / 2;

  return (
    <Row style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row fill role="tablist">
        {tabs.slice(0, middleIndex)}
      </Row>
      <FixedAlarmButton />
      <Row fill role="tablist">
        {tabs.slice(middleIndex)}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  tab: {
    flex: 1,
    paddingTop: 7,
    paddingBottom: 2,
    borderRadius: RADII.field,
    alignItems: 'center',
  },
}));
