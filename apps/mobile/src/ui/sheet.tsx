import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconBox, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { CARD_GAP, createStyles, MAX_CONTENT_WIDTH, RADII, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

export interface SheetProps {
  isVisible: boolean;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A bottom sheet for a choice or a result. A form with a keyboard needs a screen instead. */
export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(isVisible ? title : undefined);

  // An open keyboard would cover the sheet.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.frame}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          <Column gap={6} style={styles.heading}>
            {icon && <IconBox name={icon} tone={tone} />}
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
          </Column>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  frame: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '94%',
    alignSelf: 'center',
    backgroundColor: colors.background,
    // The backdrop barely dims a dark screen, so the sheet needs an edge.
    borderTopWidth: dark ? 1.5 : 0,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  content: { paddingHorizontal: 16, paddingTop: 22, gap: CARD_GAP },
  heading: { paddingHorizontal: 4, paddingBottom: 4 },
}));
