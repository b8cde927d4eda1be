import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADII, SCREEN_MARGIN } from './theme';
import { Touchable } from './touchable';

/** A screen that a link opened has no history, so Back leads to the start screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

export function BackHeader({
  title,
  actions,
  onBack = navigateBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={2} style={styles.backHeader}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface LargeHeaderProps extends HeaderProps {
  subtitle?: string;
  /** Makes the title a button that opens a menu. */
  titleMenu?: { hint: string; onOpen: () => void };
}

/** The header of a screen that has no Back button. */
export function LargeHeader({
  title,
  subtitle,
  titleMenu,
  actions,
}: LargeHeaderProps): ReactElement {
  const titleBlock = (
    <>
      <Row gap={2}>
        <Text role="heading" variant="headline" numberOfLines={2}>
          {title}
        </Text>
        {titleMenu && <Icon name="chevron-down" />}
      </Row>
      {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
    </>
  );

  return (
    <Row gap={8} style={styles.largeHeader}>
      <Column fill align="flex-start">
        {titleMenu ? (
          <Touchable
            accessibilityHint={titleMenu.hint}
            onPress={titleMenu.onOpen}
            style={styles.titleBlock}
          >
            {titleBlock}
          </Touchable>
        ) : (
          <Column style={styles.titleBlock}>{titleBlock}</Column>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  backHeader: { minHeight: 52, paddingLeft: 6, paddingRight: 10 },
  largeHeader: { minHeight: 64, paddingVertical: 4, paddingLeft: 12, paddingRight: SCREEN_MARGIN },
  title: { flex: 1 },
  titleBlock: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.field,
  },
});
