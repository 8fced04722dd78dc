import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { CardDetails } from '../components/study/CardDetails.js';
import { FlipCard } from '../components/study/FlipCard.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { hasKeyboard } from '../platform/keyboard';
import { daysUntilDue, nextBox, TOP_BOX } from '../rules/study/leitner.js';
import { canUndo } from '../session/moves.js';
import { useIsConcealed } from '../state/speech/useIsConcealed.js';
import { useKeys } from '../state/ui/useKeys.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/Flashcards.styles.js';

function Rating({ knewIt, state, onRate }) {
  const { t } = useTranslation();
  const days = daysUntilDue(nextBox(state.question.box, knewIt));
  const rests = knewIt && state.question.box === TOP_BOX;
  return (
    <View style={styles.rating}>
      <Button
        kind={knewIt ? 'right' : 'danger'}
        icon={knewIt ? 'check-bold' : 'close-thick'}
        label={t(knewIt ? 'study.knewIt' : 'study.didNot')}
        // Off until the card is turned, so the second tap of a double tap rates nothing.
        disabled={!state.revealed || state.phase !== 'asking'}
        onPress={() => onRate(knewIt)}
        style={styles.tall}
      />
      <AppText variant="caption" style={layout.centreText}>
        {rests ? t('study.rests', { days }) : t('study.dueIn', { count: days })}
      </AppText>
    </View>
  );
}

export function FlashcardsMode({ session, state, narrator }) {
  const { t } = useTranslation();
  const { question, face, revealed, turn } = state;
  const concealed = useIsConcealed(session, state);
  const miss = () => session.rate(false);
  const know = () => session.rate(true);
  useKeys({
    ' ': session.flip,
    1: miss,
    ArrowLeft: miss,
    2: know,
    ArrowRight: know,
    u: session.undo,
  });

  const card = (
    <FlipCard
      key={turn}
      question={question}
      face={face}
      revealed={revealed}
      concealed={concealed}
      onFlip={session.flip}
      onRate={session.rate}
    />
  );
  const controls = (
    <View style={styles.controls}>
      <View style={styles.ratings}>
        <Button
          kind="outline"
          icon="undo"
          once
          label={t('study.undo')}
          disabled={!canUndo(state)}
          onPress={session.undo}
        />
        <Button
          kind={revealed ? 'outline' : 'primary'}
          icon="autorenew"
          label={t('study.flip')}
          onPress={session.flip}
          style={[layout.fill, styles.tall]}
        />
      </View>
      <View style={styles.ratings}>
        <Rating knewIt={false} state={state} onRate={session.rate} />
        <Rating knewIt state={state} onRate={session.rate} />
      </View>
      {hasKeyboard() && (
        <AppText variant="caption" style={layout.centreText}>
          {t('study.flashcardKeys')}
        </AppText>
      )}
    </View>
  );
  const details = <CardDetails state={state} narrator={narrator} />;
  return <StudyLayout card={card} details={details} controls={controls} turn={turn} />;
}
