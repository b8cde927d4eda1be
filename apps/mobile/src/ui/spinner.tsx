import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useAppTheme } from './theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
