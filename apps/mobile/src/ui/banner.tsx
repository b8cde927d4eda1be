import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/api-error';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, RADII, type Tone, TONES, useAppTheme } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Set it when the banner reports a result, so that a screen reader speaks it. */
  isAlert?: boolean;
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isAlert,
  children,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAlert ? `${title ?? ''} ${message}` : undefined);

  return (
    <Column gap={10} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row gap={12}>
        <Icon name={icon} color={foreground} />
        <Column accessible role={isAlert ? 'alert' : undefined} fill>
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} align="center">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

/** Shows a failed request in words. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      isAlert
      tone="error"
      icon="alert-circle-outline"
      message={t(`errors.${getErrorCode(error)}`)}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  banner: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADII.button },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    paddingHorizontal: 4,
    borderRadius: RADII.field,
    justifyContent: 'center',
  },
}));
