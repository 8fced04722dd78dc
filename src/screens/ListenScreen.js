import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { MeterBar } from '../components/MeterBar.js';
import { EmptyState } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { ListenCard } from '../components/speech/ListenCard.js';
import { ListenControls } from '../components/speech/ListenControls.js';
import { ListenSettings } from '../components/speech/ListenSettings.js';
import { StudyLayout } from '../components/study/StudyLayout.js';
import { Unavailable } from '../components/Unavailable.js';
import { playsInPocket, useListeningRound, useListenPlayer } from '../state/speech/listen.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';

function Standing({ state: { position, length, step, playing } }) {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      <View style={[layout.row, layout.spread]}>
        <AppText variant="panelTitle">{t(`listen.steps.${playing ? step : 'paused'}`)}</AppText>
        <AppText variant="figure">{t('study.counter', { number: position + 1, length })}</AppText>
      </View>
      <MeterBar
        label={t('listen.progress')}
        percent={Math.round((100 * position) / length)}
        tone="sky"
        height={6}
      />
      <AppText variant="caption">{t(playsInPocket ? 'listen.canLock' : 'listen.keepOn')}</AppText>
    </View>
  );
}

function Player({ questions, onPlayAgain }) {
  const { t } = useTranslation();
  const { player, state } = useListenPlayer(questions);
  const { isShort } = useWindowShape();

  if (state.step === 'finished') {
    return (
      <Screen title={t('listen.title')}>
        <EmptyState
          icon="headphones"
          title={t('listen.finished')}
          message={t('listen.finishedMessage', { count: state.length })}
        >
          <Button icon="play" label={t('listen.again')} onPress={onPlayAgain} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen wide={isShort} scroll={false} title={t('listen.title')}>
      <StudyLayout
        card={<ListenCard state={state} onPress={state.playing ? player.pause : player.play} />}
        details={<Standing state={state} />}
        controls={<ListenSettings player={player} state={state} />}
        foot={<ListenControls player={player} state={state} />}
      />
    </Screen>
  );
}

function Round({ params, onPlayAgain }) {
  const { data: questions, error } = useListeningRound(params);
  if (!questions) return <Unavailable error={error} />;
  return <Player questions={questions} onPlayAgain={onPlayAgain} />;
}

export function ListenScreen({ route }) {
  const [round, setRound] = useState(0);
  return <Round key={round} params={route.params} onPlayAgain={() => setRound(round + 1)} />;
}
