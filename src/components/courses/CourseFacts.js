import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Panel.js';

export function CourseFacts({ course: { subject, itemCount, premium }, isAdded }) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      <AppText variant="figure">{t('courses.facts', { subject, count: itemCount })}</AppText>
      {premium && <Badge icon="crown" label={t('plans.names.premium')} />}
      {isAdded && <Badge tone="right" icon="check-bold" label={t('courses.added')} />}
    </View>
  );
}
