import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isVersionMismatch } from '../../rules/sync/standing.js';
import { useIsSignedIn, useUser } from '../../state/account/account.js';
import { useSync } from '../../state/account/connection.js';
import { useNewlyRecovered } from '../../state/account/syncStatus.js';
import { layout } from '../../styles/layout.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';

export function SignInBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (useIsSignedIn() || !user) return null;
  return (
    <Notice message={t('sync.signInToSync')}>
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Notice>
  );
}

function RecoveredNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { collection, acknowledge } = useNewlyRecovered();
  if (!collection) return null;
  function open() {
    acknowledge();
    navigation.navigate('Collection', { collectionId: collection.id });
  }
  return (
    <Notice message={t('sync.recoveredNews')}>
      <Button
        kind="secondary"
        label={t('sync.showRecovered')}
        onPress={open}
        style={layout.wholeLine}
      />
    </Notice>
  );
}

/** What sync needs the learner to know, for Home. */
export function SyncNotices() {
  const { t } = useTranslation();
  const error = useSync((sync) => sync.error);
  return (
    <>
      <SignInBanner />
      {isVersionMismatch(error) && <Notice message={t(`sync.${error}`)} />}
      <RecoveredNotice />
    </>
  );
}
