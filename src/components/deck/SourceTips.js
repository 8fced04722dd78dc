import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText.js';
import { Panel } from '../Panel.js';

export function SourceTips() {
  const { t } = useTranslation();
  return (
    <Panel title={t('deck.tips.title')}>
      {['spreadsheet', 'anki', 'quizlet'].map((source) => (
        <View key={source}>
          <AppText variant="strong">{t(`deck.tips.${source}.name`)}</AppText>
          <AppText variant="caption">{t(`deck.tips.${source}.steps`)}</AppText>
        </View>
      ))}
    </Panel>
  );
}
