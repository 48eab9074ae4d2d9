import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'textAccent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
