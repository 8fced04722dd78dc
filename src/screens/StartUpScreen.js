import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button.js';
import { EmptyState } from '../components/Notice.js';
import { errorMessage } from '../state/ui/errorMessage.js';
import { styles } from '../styles/components/Screen.styles.js';
import { layout } from '../styles/layout.js';

const Frame = ({ children }) => (
  <SafeAreaView role="main" style={styles.screen}>
    <ScrollView contentContainerStyle={layout.grow}>{children}</ScrollView>
  </SafeAreaView>
);

/** Why the library did not open. With no `error`, another tab has it. */
export function StartUpScreen({ error }) {
  const { t } = useTranslation();
  return (
    <Frame>
      <EmptyState
        icon={error ? 'database-alert-outline' : 'tab'}
        title={t(error ? 'startUp.failed' : 'startUp.otherTab')}
        message={error ? errorMessage(error) : t('startUp.otherTabMessage')}
      />
    </Frame>
  );
}

/** Stands in for a screen that failed to draw. */
export function FaultScreen({ onRecover }) {
  const { t } = useTranslation();
  return (
    <Frame>
      <EmptyState icon="alert-circle-outline" title={t('fault.title')} message={t('fault.message')}>
        <Button label={t('fault.recover')} onPress={onRecover} />
      </EmptyState>
    </Frame>
  );
}
