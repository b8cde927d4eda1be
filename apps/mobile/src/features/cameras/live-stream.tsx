import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../api/api-error';
import type { StreamPlayerProps, StreamStatus } from '../../ports/stream-player';
import { useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCameraView } from './queries';

const CONNECTION_TIMEOUT_MS = 20_000;

type ContentFit = Pick<StreamPlayerProps, 'contentFit'>;

function ConnectingState(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.state, styles.passThrough]}>
      <Spinner color="onHeroVariant" />
      <Text variant="caption" color="onHeroVariant" maxFontSizeMultiplier={1.2}>
        {t('cameras.connecting')}
      </Text>
    </View>
  );
}

function NoSignalState({ error, onRetry }: { error?: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNotConfigured = getErrorCode(error) === 'cameraGatewayNotConfigured';
  return (
    <Touchable onPress={onRetry} style={[StyleSheet.absoluteFill, styles.state]}>
      <Icon name="cctv-off" color="onHeroVariant" />
      <Text variant="caption" color="onHeroVariant" align="center" maxFontSizeMultiplier={1.2}>
        {isNotConfigured ? t('errors.cameraGatewayNotConfigured') : t('cameras.noSignal')}
      </Text>
    </Touchable>
  );
}

/** "Live" shows only while frames arrive, so a frozen picture never passes for a current one. */
function Playback({
  onRetry,
  ...playerProps
}: ContentFit & { url: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { StreamPlayer } = useServices();
  const styles = useStyles();
  const [status, setStatus] = useState<StreamStatus>('connecting');
  useTimeout(status === 'connecting' ? CONNECTION_TIMEOUT_MS : null, () => setStatus('failed'));
  if (status === 'failed') return <NoSignalState onRetry={onRetry} />;

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <StreamPlayer {...playerProps} onStatusChange={setStatus} />
      {status === 'connecting' ? (
        <ConnectingState />
      ) : (
        <Row gap={4} style={styles.liveBadge}>
          <Icon name="circle" color="accent" size={9} />
          <Text variant="captionStrong" color="onHero" allowFontScaling={false}>
            {t('cameras.live')}
          </Text>
        </Row>
      )}
    </View>
  );
}

/** Fills its parent. Touches pass through it, except on Retry. */
export function LiveStream({
  cameraId,
  contentFit,
}: ContentFit & { cameraId: string }): ReactElement {
  const { data: view, error, isFetching, refetch } = useCameraView(cameraId);

  function retryStream(): void {
    void refetch();
  }

  if (error && !isFetching) return <NoSignalState error={error} onRetry={retryStream} />;
  if (!view) return <ConnectingState />;
  return (
    <Playback
      key={view.playlistUrl}
      url={view.playlistUrl}
      contentFit={contentFit}
      onRetry={retryStream}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  passThrough: { pointerEvents: 'none' },
  state: {
    paddingHorizontal: 8,
    paddingBottom: 20,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  liveBadge: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.videoScrim,
  },
}));
