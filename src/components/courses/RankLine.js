import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKED_MINIMUM_QUESTIONS } from '../../rules/study/scoring.js';
import { useUser } from '../../state/account/account.js';
import { rememberBoard, useLeaderboard } from '../../state/courses/leaderboards.js';
import { Notice } from '../Notice.js';

/** Where a finished course session stands on the weekly board, or why it is not on it. */
export function RankLine({ record: { courseId, mode, total, ranked, submitted } }) {
  const { t } = useTranslation();
  const isGuest = useUser() === null;
  const { data } = useLeaderboard({ courseId, mode, period: 'week' }, { enabled: submitted });
  useEffect(() => {
    if (ranked) rememberBoard({ courseId, mode });
  }, [ranked, courseId, mode]);

  if (data?.own)
    return <Notice kind="success" message={t('leaderboards.rank', { rank: data.own.rank })} />;
  if (ranked) return data ? null : <Notice message={t('leaderboards.pending')} />;
  if (isGuest || total >= RANKED_MINIMUM_QUESTIONS) return null;
  return <Notice message={t('leaderboards.tooShort', { count: RANKED_MINIMUM_QUESTIONS })} />;
}
