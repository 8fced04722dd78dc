import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen.js';
import { SpeechSettings } from '../components/speech/SpeechSettings.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('tabs.Profile')}>
      <SpeechSettings />
    </Screen>
  );
}
