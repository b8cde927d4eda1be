import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, RADII } from './theme';

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('notifications.unread')} style={useStyles().dot} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
