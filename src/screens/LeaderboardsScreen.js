import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInButtons } from '../components/account/SignInButtons.js';
import { AppText } from '../components/AppText.js';
import { Segments } from '../components/Choice.js';
import { Loading } from '../components/Loading.js';
import { EmptyState, ErrorNotice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { OptionField } from '../components/OptionField.js';
import { MODE_IDS } from '../rules/study/modes.js';
import { RANKED_MINIMUM_QUESTIONS } from '../rules/study/scoring.js';
import { useIsSignedIn } from '../state/account/account.js';
import { useCourses } from '../state/courses/courses.js';
import {
  rememberBoard,
  useLastBoard,
  useLeaderboard,
  useWaitingScores,
} from '../state/courses/leaderboards.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Leaderboards.styles.js';

const PERIODS = ['week', 'all'];

function Entry({ entry: { rank, displayName, score, isOwn } }) {
  const { t } = useTranslation();
  const name = isOwn ? t('leaderboards.you', { displayName }) : displayName;
  return (
    <View accessible testID="leaderboard-entry" style={[styles.entry, isOwn && styles.own]}>
      <AppText variant="strong" tone={rank <= 3 ? 'title' : 'figure'} style={styles.rank}>
        {t('common.number', { value: rank })}
      </AppText>
      <AppText style={layout.fill}>{name}</AppText>
      <AppText variant="strong">{t('common.number', { value: score })}</AppText>
    </View>
  );
}

function Board({ board }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useLeaderboard(board, { version: useWaitingScores() });
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!data) return <Loading />;
  if (data.entries.length === 0) {
    const message = t('leaderboards.empty', { count: RANKED_MINIMUM_QUESTIONS });
    return <EmptyState icon="trophy-outline" message={message} />;
  }
  return (
    <View style={layout.tightStack}>
      {/* A rank below the list comes first, where it is seen without scrolling past fifty others. */}
      {data.own?.rank > data.entries.length && <Entry entry={data.own} />}
      {data.entries.map((entry) => (
        <Entry key={entry.rank} entry={entry} />
      ))}
    </View>
  );
}

function Boards() {
  const { t } = useTranslation();
  const { courses, error, refetch } = useCourses();
  const chosen = useLastBoard();
  const [period, setPeriod] = useState(PERIODS[0]);
  if (!courses) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Loading />;
  if (courses.length === 0) return <EmptyState icon="trophy-outline" message={t('courses.none')} />;

  const { id: courseId } = courses.find(({ id }) => id === chosen.courseId) ?? courses[0];
  const choose = (change) => rememberBoard({ ...chosen, courseId, ...change });
  return (
    <>
      <View style={layout.wrap}>
        <OptionField
          label={t('leaderboards.course')}
          options={courses.map(({ id, title }) => ({ value: id, label: title }))}
          value={courseId}
          onChange={(value) => choose({ courseId: value })}
          style={styles.filter}
        />
        <OptionField
          label={t('leaderboards.mode')}
          options={MODE_IDS.map((value) => ({ value, label: t(`modes.${value}.name`) }))}
          value={chosen.mode}
          onChange={(mode) => choose({ mode })}
          style={styles.filter}
        />
      </View>
      <Segments
        label={t('leaderboards.period')}
        options={PERIODS.map((value) => ({ value, label: t(`leaderboards.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Board board={{ courseId, mode: chosen.mode, period }} />
    </>
  );
}

export function LeaderboardsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen tab title={t('tabs.Leaderboards')}>
      {isSignedIn ? (
        <Boards />
      ) : (
        <EmptyState icon="trophy-outline" message={t('leaderboards.needsAccount')}>
          <SignInButtons />
        </EmptyState>
      )}
    </Screen>
  );
}
