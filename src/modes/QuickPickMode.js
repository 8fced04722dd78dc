import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Icon } from '../components/Icon.js';
import { MeterBar } from '../components/MeterBar.js';
import { CardDetails } from '../components/study/CardDetails.js';
import { CardFrame } from '../components/study/CardFrame.js';
import { SpokenText } from '../components/study/SpokenText.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { Verdict } from '../components/study/Verdict.js';
import { useScreenAwake } from '../platform/keepAwake.js';
import { countdown, FULL_TIME } from '../rules/arcade/countdown.js';
import { useKeys } from '../state/ui/useKeys.js';
import { useRound } from '../state/study/useRound.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/QuickPick.styles.js';
import { MissNote } from './MissNote.js';

const HURRY_SECONDS = 2;
const ROOMY_HEIGHT = 720;

function Clock({ round }) {
  const { t } = useTranslation();
  const percent = useStore(round, ({ left }) => Math.round((1000 * left) / FULL_TIME) / 10);
  const seconds = useStore(round, ({ left }) => Math.ceil(left));
  const tone = seconds <= HURRY_SECONDS ? 'wrong' : 'gold';
  return (
    <View style={layout.row}>
      <Icon name="timer-outline" tone={tone} />
      <MeterBar
        label={t('games.quickPick.timeLeft')}
        percent={percent}
        tone={tone}
        style={layout.fill}
      />
      <AppText testID="seconds" variant="heading" tone={tone} style={styles.seconds}>
        {seconds}
      </AppText>
    </View>
  );
}

/** The other half of the pair, in the gold of a card's back. */
function Claim({ option }) {
  const { t } = useTranslation();
  const { length } = option.text;
  const isRoomy = useWindowShape().height >= ROOMY_HEIGHT;
  return (
    <ScrollView
      nestedScrollEnabled
      style={styles.claim}
      contentContainerStyle={[styles.claimContent, isRoomy && styles.roomy]}
    >
      <AppText variant="figure" tone="ink" style={layout.centreText}>
        {t('games.quickPick.ask')}
      </AppText>
      <SpokenText
        testID="option"
        variant={length > 60 ? 'figure' : length > 20 ? 'heading' : 'title'}
        tone="ink"
        side={option}
        speechKey="option-0"
        style={layout.centreText}
      />
    </ScrollView>
  );
}

export function QuickPickMode({ session, state, narrator }) {
  const { t } = useTranslation();
  const { question, outcome, turn } = state;
  const { round, isRunning } = useRound(countdown, { session, state });
  const sayWrong = () => session.judge(false);
  const sayRight = () => session.judge(true);
  useScreenAwake(true);
  useKeys({ 1: sayWrong, ArrowLeft: sayWrong, 2: sayRight, ArrowRight: sayRight });

  const judging = (
    <View style={styles.judging}>
      <Clock round={round} />
      <View style={styles.buttons}>
        <Button
          kind="danger"
          icon="close-thick"
          label={t('games.quickPick.wrong')}
          disabled={!isRunning}
          onPress={sayWrong}
          style={styles.button}
        />
        <Button
          kind="right"
          icon="check-bold"
          label={t('games.quickPick.right')}
          disabled={!isRunning}
          onPress={sayRight}
          style={styles.button}
        />
      </View>
    </View>
  );
  return (
    <StudyLayout
      card={<CardFrame key={turn} side={question.prompt} />}
      details={<Claim key={turn} option={question.options[0]} />}
      turn={turn}
      controls={<CardDetails state={state} narrator={narrator} />}
      foot={
        <>
          {outcome && !outcome.correct ? <MissNote state={state} style={styles.miss} /> : judging}
          <Verdict
            outcome={outcome}
            onContinue={session.next}
            keyHint={t('games.quickPick.keys')}
          />
        </>
      }
    />
  );
}
