import { useTranslation } from 'react-i18next';
import { DAILY_GOALS } from '../../rules/study/choices.js';
import { setDailyGoal, useDailyGoal } from '../../state/study/today.js';
import { AppText } from '../AppText.js';
import { Segments } from '../Choice.js';
import { Panel } from '../Panel.js';

export function DailyGoalPanel() {
  const { t } = useTranslation();
  return (
    <Panel title={t('today.goal')}>
      <AppText variant="caption">{t('today.goalHint')}</AppText>
      <Segments
        label={t('today.goal')}
        options={DAILY_GOALS.map((value) => ({ value, label: String(value) }))}
        value={useDailyGoal()}
        onChange={setDailyGoal}
      />
    </Panel>
  );
}
