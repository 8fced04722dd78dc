import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../state/account/account.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';

export function SignInButtons({ onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useUser() === null;
  const opener = (screen) => () => {
    onLeave?.();
    navigation.navigate(screen);
  };
  return (
    <View style={layout.wrap}>
      {isGuest && (
        <Button label={t('account.signUp')} onPress={opener('SignUp')} style={layout.grow} />
      )}
      <Button
        kind={isGuest ? 'outline' : 'primary'}
        label={t('account.signIn')}
        onPress={opener('SignIn')}
        style={layout.grow}
      />
    </View>
  );
}

/** Asks for an account before something that needs one. Signing in comes back to the same screen. */
export function SignInDialog({ message, onSignIn, onClose }) {
  const { t } = useTranslation();
  function leave() {
    onSignIn?.();
    onClose();
  }
  return (
    <Dialog title={t('account.needed')} onClose={onClose}>
      <AppText>{message}</AppText>
      <SignInButtons onLeave={leave} />
    </Dialog>
  );
}
