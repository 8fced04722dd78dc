import { useTranslation } from 'react-i18next';
import { CardDetails } from '../components/study/CardDetails.js';
import { CardFrame } from '../components/study/CardFrame.js';
import { OptionList } from '../components/study/OptionList.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { Verdict } from '../components/study/Verdict.js';
import { useIsConcealed } from '../state/speech/useIsConcealed.js';

export function MultipleChoiceMode({ session, state, narrator }) {
  const { t } = useTranslation();
  const concealed = useIsConcealed(session, state);
  return (
    <StudyLayout
      tallControls
      card={
        <CardFrame
          key={state.turn}
          side={state.question.prompt}
          concealed={concealed}
          onPress={concealed ? narrator.toggle : undefined}
        />
      }
      details={<CardDetails state={state} narrator={narrator} />}
      turn={state.turn}
      controls={<OptionList state={state} onChoose={session.choose} />}
      foot={
        <Verdict
          outcome={state.outcome}
          onContinue={session.next}
          keyHint={t('study.choiceKeys')}
        />
      }
    />
  );
}
