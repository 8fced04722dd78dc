import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { CardDetails } from '../components/study/CardDetails.js';
import { CardFrame } from '../components/study/CardFrame.js';
import { CardNote } from '../components/study/CardNote.js';
import { OptionList } from '../components/study/OptionList.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { Verdict } from '../components/study/Verdict.js';
import { useScreenAwake } from '../platform/keepAwake.js';
import { missedCard } from '../rules/study/sides.js';
import { useKeys } from '../state/ui/useKeys.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { Ladder } from './Ladder.js';

const LIFELINE_ICONS = { fiftyFifty: 'circle-half-full', skip: 'skip-next' };

function Lifelines({ session, state }) {
  const { t } = useTranslation();
  const isLeft = (name) => state.lives > 0 && state.lifelines[name];
  return (
    <View style={layout.row}>
      {Object.entries(LIFELINE_ICONS).map(([name, icon]) => (
        <Button
          key={name}
          kind={isLeft(name) ? 'secondary' : 'outline'}
          icon={icon}
          label={t(`games.millionaire.${name}`)}
          disabled={!isLeft(name)}
          onPress={session[name]}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

export function MillionaireMode({ session, state, narrator }) {
  const { t } = useTranslation();
  const { isLow } = useWindowShape();
  useScreenAwake(true);
  useKeys({ f: session.fiftyFifty, k: session.skip });

  const lifelines = <Lifelines session={session} state={state} />;
  return (
    <>
      <Ladder state={state} />
      <StudyLayout
        tallControls
        card={
          <CardFrame
            key={state.turn}
            side={state.lives === 0 ? missedCard(state.question) : state.question.prompt}
          >
            {state.lives === 0 && <CardNote question={state.question} />}
          </CardFrame>
        }
        details={<CardDetails state={state} narrator={narrator} />}
        controls={
          <>
            {!isLow && lifelines}
            <OptionList state={state} onChoose={session.choose} />
          </>
        }
        turn={state.turn}
        foot={
          <Verdict
            outcome={state.outcome}
            onContinue={session.next}
            keyHint={!isLow && t('games.millionaire.keys')}
          >
            {isLow && lifelines}
          </Verdict>
        }
      />
    </>
  );
}
