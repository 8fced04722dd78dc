import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSignedIn, useUser } from '../../state/account/account.js';
import { useIsLibraryPartial } from '../../state/library/collections.js';
import { catchUp, useSync } from '../../state/account/connection.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { MediaNotice } from '../media/MediaNotice.js';
import { MeterBar } from '../MeterBar.js';
import { Notice } from '../Notice.js';

const ICONS = {
  idle: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  refused: 'cloud-alert-outline',
};
const REFUSALS_SHOWN = 10;

const useStanding = () =>
  useSync(({ status, refused }) => (status === 'idle' && refused.length > 0 ? 'refused' : status));

/** The quiet sign in Home's header. It leads to the details in Profile. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useStanding();
  if (!useIsSignedIn()) return null;
  return (
    <IconButton
      icon={ICONS[standing]}
      label={t(`sync.${standing}`)}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

export function SyncProgress() {
  const { t } = useTranslation();
  const progress = useSync((sync) => sync.progress);
  const isSyncing = useSync((sync) => sync.status === 'syncing' && !sync.error);
  const isPartial = useIsLibraryPartial();
  if (isPartial && !isSyncing && progress === null) return <Notice message={t('sync.partial')} />;
  if (!isPartial && progress === null) return null;
  return (
    <View style={layout.tightStack}>
      <AppText variant="caption">{t('sync.long')}</AppText>
      <MeterBar
        label={t('sync.progress')}
        percent={Math.round((progress ?? 0) * 100)}
        tone="sky"
        height={6}
      />
    </View>
  );
}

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

export function SyncDetails() {
  const { t } = useTranslation();
  const standing = useStanding();
  const pending = useSync((sync) => sync.pending);
  const refused = useSync((sync) => sync.refused);
  return (
    <>
      <View style={layout.row}>
        <Icon name={ICONS[standing]} tone="figure" />
        <View style={layout.fill}>
          <AppText>{t(`sync.${standing}`)}</AppText>
          {pending > 0 && (
            <AppText variant="caption">{t('sync.pending', { count: pending })}</AppText>
          )}
        </View>
        <Button kind="quiet" label={t('sync.now')} onPress={catchUp} />
      </View>
      <SyncProgress />
      <MediaNotice />
      {refused.slice(0, REFUSALS_SHOWN).map(({ kind, id, label, code }) => (
        <Notice key={`${kind} ${id}`} kind="error" message={t(`sync.refusal.${code}`, { label })} />
      ))}
    </>
  );
}
