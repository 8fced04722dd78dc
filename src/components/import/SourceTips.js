import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText.js';
import { Panel } from '../Panel.js';

export function SourceTips() {
  const { t } = useTranslation();
  return (
    <Panel title={t('decks.tips.title')}>
      {['spreadsheet', 'anki', 'quizlet'].map((source) => (
        <View key={source}>
          <AppText variant="strong">{t(`decks.tips.${source}.name`)}</AppText>
          <AppText variant="caption">{t(`decks.tips.${source}.steps`)}</AppText>
        </View>
      ))}
    </Panel>
  );
}
