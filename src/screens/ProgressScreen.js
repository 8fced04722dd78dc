import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Icon } from '../components/Icon.js';
import { Panel } from '../components/Panel.js';
import { Screen } from '../components/Screen.js';
import { AnswerChart, DueChart } from '../components/study/Charts.js';
import { MissedList } from '../components/study/MissedList.js';
import { Unavailable } from '../components/Unavailable.js';
import { sidesOf } from '../rules/study/sides.js';
import { answerTotals } from '../rules/study/stats.js';
import { useStats } from '../state/study/stats.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Progress.styles.js';

function Streak({ days, hasStudiedToday }) {
  const { t } = useTranslation();
  const advice = days === 0 ? 'start' : 'keep';
  return (
    <Panel style={styles.streak}>
      <Icon name="fire" size={48} tone={hasStudiedToday ? 'gold' : 'muted'} />
      <View style={layout.fill}>
        <AppText variant="title" tone="title">
          {t('progress.streak', { count: days })}
        </AppText>
        <AppText tone="muted">{t(`progress.advice.${hasStudiedToday ? 'kept' : advice}`)}</AppText>
      </View>
    </Panel>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = useStats();
  if (!data) return <Unavailable error={error} onRetry={refetch} />;

  const { streak, past, coming, mostMissed } = data;
  const { total, percent } = answerTotals(past);
  const missedRows = mostMissed.map((item) => ({
    ...sidesOf(item),
    detail: t('progress.missedTimes', { count: item.wrongCount }),
  }));
  return (
    <Screen title={t('progress.title')}>
      <Streak days={streak} hasStudiedToday={answerTotals(past.slice(-1)).total > 0} />
      <Panel title={t('progress.past')}>
        <AppText variant="strong">{t('progress.answers', { count: total, percent })}</AppText>
        {total > 0 && <AnswerChart days={past} />}
      </Panel>
      <Panel title={t('progress.coming')}>
        <DueChart days={coming} />
      </Panel>
      <MissedList title={t('progress.mostMissed')} rows={missedRows} />
    </Screen>
  );
}
