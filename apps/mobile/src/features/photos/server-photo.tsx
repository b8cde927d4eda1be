import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getAuthorizationHeader } from '../../api/api-client';
import { useServices, useSessionToken } from '../../services/services';
import { IconButton } from '../../ui/button';
import { createStyles, RADII } from '../../ui/theme';

interface ServerPhotoProps {
  /** The photo's route, below /api/v1. */
  path: string;
  label: string;
  style: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** Keeps the photo in memory. Leave it off for a face photo, because each view is audited. */
  isCached?: boolean;
}

/** Shows a photo that needs the session. It is never written to disk. */
export function ServerPhoto({
  path,
  label,
  style,
  contentFit,
  isCached,
}: ServerPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices().config;
  const sessionToken = useSessionToken();
  const styles = useStyles();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/api/v1${path}`,
      headers: { authorization: getAuthorizationHeader(sessionToken) },
    }),
    [apiUrl, path, sessionToken],
  );

  return (
    <View style={[styles.frame, style]}>
      {failedPath === path ? (
        <IconButton
          icon="image-refresh-outline"
          background="surfaceVariant"
          label={t('common.photoFailed')}
          onPress={() => setFailedPath(null)}
        />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          recyclingKey={path}
          contentFit={contentFit}
          cachePolicy={isCached ? 'memory' : 'none'}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
