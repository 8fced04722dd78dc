import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ErrorNotice } from '../components/Notice.js';
import { continueAsGuest } from '../state/account/owner.js';
import { useAction } from '../state/ui/useAction.js';
import { useScreenTitle } from '../state/ui/useScreenTitle.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Welcome.styles.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { isShort } = useWindowShape();
  const heading = useScreenTitle(t('common.appName'));
  const entering = useAction(continueAsGuest);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.content, isShort && styles.sideBySide]}>
        <View style={styles.part}>
          <View aria-hidden style={styles.cards}>
            <View style={[styles.card, styles.backCard]}>
              <AppText allowFontScaling={false} variant="display" tone="ink">
                {t('welcome.samplePrompt')}
              </AppText>
            </View>
            <View style={[styles.card, styles.frontCard]}>
              <AppText allowFontScaling={false} variant="display" tone="ink">
                {t('welcome.sampleAnswer')}
              </AppText>
            </View>
          </View>
          <AppText ref={heading} level={1} variant="title" style={layout.centreText}>
            {t('common.appName')}
          </AppText>
          <AppText tone="muted" style={layout.centreText}>
            {t('welcome.pitch')}
          </AppText>
        </View>
        <View style={styles.part}>
          <Button label={t('welcome.guest')} onPress={entering.run} />
          <Button
            kind="outline"
            label={t('account.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            kind="outline"
            label={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <AppText variant="caption" style={layout.centreText}>
            {t('welcome.guestNote')}
          </AppText>
          <ErrorNotice error={entering.error} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
