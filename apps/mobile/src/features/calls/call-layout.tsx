import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaTrack } from '../../ports/call-media';
import { useServices } from '../../services/services';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

interface CallLayoutProps {
  doorName: string;
  statusText: string;
  badge?: BadgeProps;
  remoteTrack?: MediaTrack | null;
  selfTrack?: MediaTrack;
}

/** The caller's video, with the heading above it and the controls in `children` below. */
export function CallLayout({
  doorName,
  statusText,
  badge,
  remoteTrack,
  selfTrack,
  children,
}: PropsWithChildren<CallLayoutProps>): ReactElement {
  const { CallVideo } = useServices();
  const { videoScrim, transparent } = useAppTheme().colors;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(badge && `${doorName} ${badge.label}`);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="doorbell-video" color="heroContainer" size={160} />
        {remoteTrack && <CallVideo track={remoteTrack} />}
      </Column>
      <LinearGradient
        colors={[videoScrim, videoScrim, transparent]}
        locations={[0, 0.7, 1]}
        style={[styles.heading, { paddingTop: insets.top + 24 }]}
      >
        <Text
          role="heading"
          variant="display"
          color="onHero"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {doorName}
        </Text>
        <Text color="onHero" align="center" isTabular>
          {statusText}
        </Text>
        {badge && <Badge {...badge} />}
      </LinearGradient>
      <Column fill align="flex-end">
        {selfTrack && (
          <View style={styles.selfView}>
            <CallVideo isSelfView track={selfTrack} />
          </View>
        )}
      </Column>
      <LinearGradient
        colors={[transparent, videoScrim, videoScrim]}
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        <Column gap={16} style={styles.controls}>
          {children}
        </Column>
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.onAccent },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 56, alignItems: 'center', gap: 6 },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingTop: 40,
  },
  selfView: {
    flexShrink: 1,
    height: 128,
    aspectRatio: 3 / 4,
    marginTop: -44,
    marginRight: SCREEN_MARGIN,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
}));
