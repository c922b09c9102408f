import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '../constants/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
