import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { CardDetails } from '../components/study/CardDetails.js';
import { CardFrame } from '../components/study/CardFrame.js';
import { CardNote } from '../components/study/CardNote.js';
import { OptionList } from '../components/study/OptionList.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { Verdict } from '../components/study/Verdict.js';
import { missedCard } from '../rules/study/sides.js';
import { canUndo } from '../session/moves.js';
import { useIsConcealed } from '../state/speech/useIsConcealed.js';

export function MultipleChoiceMode({ session, state, narrator }) {
  const { t } = useTranslation();
  const concealed = useIsConcealed(session, state);
  const showsNote = state.revealed && state.question.note !== '';
  // A note keeps a right answer in view for longer.
  const moveOnEarly = showsNote && state.outcome.correct ? session.next : undefined;
  return (
    <StudyLayout
      tallControls
      card={
        <CardFrame
          key={state.turn}
          side={
            state.outcome?.correct === false ? missedCard(state.question) : state.question.prompt
          }
          concealed={concealed}
          onPress={concealed ? narrator.toggle : moveOnEarly}
        >
          {showsNote && <CardNote question={state.question} />}
        </CardFrame>
      }
      details={<CardDetails state={state} narrator={narrator} />}
      turn={state.turn}
      controls={<OptionList state={state} onChoose={session.choose} />}
      foot={
        <Verdict
          outcome={state.outcome}
          onContinue={session.next}
          keyHint={!canUndo(state) && t('study.choiceKeys')}
        >
          {canUndo(state) && (
            <Button
              kind="outline"
              icon="undo"
              once
              label={t('study.undo')}
              onPress={session.undo}
            />
          )}
        </Verdict>
      }
    />
  );
}
