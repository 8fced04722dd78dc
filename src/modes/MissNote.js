import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../components/AppText.js';
import { SpokenText } from '../components/study/SpokenText.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/MissNote.styles.js';

/** Why a question was lost, and its right answer and note. */
export function MissNote({ state: { mode, outcome }, style }) {
  const { t } = useTranslation();
  const { answer, note } = outcome.question;
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={[styles.note, style]}
      contentContainerStyle={styles.content}
    >
      <AppText variant="caption" tone="text" style={layout.centreText}>
        {t(outcome.kind === 'crashed' ? `games.${mode}.crashed` : `games.missed.${outcome.kind}`)}
      </AppText>
      <SpokenText
        testID="answer"
        variant={answer.text.length > 60 ? 'figure' : 'heading'}
        tone="right"
        side={answer}
        speechKey="answer"
        style={layout.centreText}
      />
      {note ? (
        <AppText testID="note" variant="caption" dir="auto" style={layout.centreText}>
          {note}
        </AppText>
      ) : null}
    </ScrollView>
  );
}
