import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextBox, TOP_BOX } from '../../rules/study/leitner.js';
import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { boxColors } from '../../styles/theme.js';
import { AppText } from '../AppText.js';
import { SpeechTools } from '../speech/SpeechTools.js';

/** The panel under the card: the item's box, which moves with the answer, and the speech buttons. */
export function CardDetails({ state, narrator }) {
  const { t } = useTranslation();
  const { question, answers } = state;
  // Millionaire repeats items, so the answer that moved this one may be an earlier one.
  const move = answers.find((one) => one.movesBox && one.question.itemId === question.itemId);
  const box = move ? nextBox(question.box, move.correct) : question.box;
  return (
    <View style={styles.details}>
      <View style={styles.standing}>
        <AppText variant="figure">
          {question.isNew && !move ? t('study.newItem') : t('study.box', { box, top: TOP_BOX })}
        </AppText>
        <View style={styles.steps}>
          {boxColors.slice(1).map((color, step) => (
            <View key={color} style={[styles.step, step < box && { backgroundColor: color }]} />
          ))}
        </View>
      </View>
      <SpeechTools narrator={narrator} state={state} />
    </View>
  );
}
