import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { IconBox, type IconName } from './icon';
import { Column, Row } from './layout';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';
import { Text } from './text';
import { CARD_GAP, SCREEN_MARGIN, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

export interface SheetProps extends SheetFrameProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

function SheetHeader({ title, message, icon, tone, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const heading = (
    <Text role="heading" variant="headline">
      {title}
    </Text>
  );

  return (
    <Column gap={6} style={styles.header}>
      <Row gap={8} justify="space-between">
        {icon ? <IconBox name={icon} tone={tone} /> : heading}
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      {icon && heading}
      {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
    </Column>
  );
}

/** A bottom sheet for a choice or a result. A form with a keyboard needs a screen instead. */
export function Sheet({ children, ...sheetProps }: PropsWithChildren<SheetProps>): ReactElement {
  const { isVisible, onClose, title } = sheetProps;
  const insets = useSafeAreaInsets();
  useAnnouncement(isVisible ? title : undefined);

  return (
    <SheetFrame isVisible={isVisible} onClose={onClose}>
      <ScrollView
        role="dialog"
        aria-label={title}
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + CARD_GAP }]}
      >
        <SheetHeader {...sheetProps} />
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, gap: CARD_GAP },
  header: { paddingLeft: 4 },
});
