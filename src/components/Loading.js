import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors } from '../styles/theme.js';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.gold}
      aria-label={t('common.loading')}
      style={layout.grow}
    />
  );
}
