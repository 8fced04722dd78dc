import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Results.styles.js';
import { AppText } from '../AppText.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { SpokenText } from './SpokenText.js';

/** Each of `rows` has an item's two sides, and may have a line of `detail`. */
export function MissedList({ title, rows }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <View style={layout.tightStack}>
      <AppText variant="heading" level={2}>
        {title}
      </AppText>
      {rows.map(({ prompt, answer, detail }, index) => (
        <View key={index} style={styles.missed}>
          <View style={layout.fill}>
            <SpokenText variant="strong" side={prompt} />
            <SpokenText tone="muted" side={answer} />
            {detail ? (
              <AppText variant="caption" tone="figure" dir="auto">
                {detail}
              </AppText>
            ) : null}
          </View>
          <SpeakButton
            speechKey={`missed-${index}`}
            side={prompt}
            label={t('collection.playItem', { prompt: prompt.text })}
          />
        </View>
      ))}
    </View>
  );
}
