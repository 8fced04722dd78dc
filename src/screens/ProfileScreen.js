import { useTranslation } from 'react-i18next';
import { AccountActions, AccountPanel } from '../components/account/AccountPanel.js';
import { BackupPanel } from '../components/backup/BackupPanel.js';
import { PlanPanel } from '../components/plans/PlanPanel.js';
import { ReferralPanel } from '../components/plans/ReferralPanel.js';
import { Screen } from '../components/Screen.js';
import { SpeechSettings } from '../components/speech/SpeechSettings.js';
import { DailyGoalPanel } from '../components/study/DailyGoalPanel.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.Profile')}>
      <AccountPanel />
      <PlanPanel />
      <DailyGoalPanel />
      <SpeechSettings />
      <BackupPanel />
      <ReferralPanel />
      <AccountActions />
    </Screen>
  );
}
