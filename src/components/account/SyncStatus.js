import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSignedIn } from '../../state/account/account.js';
import { useIsLibraryPartial } from '../../state/library/collections.js';
import { catchUp, useSync } from '../../state/account/connection.js';
import { useStanding } from '../../state/account/syncStatus.js';
import { useMediaStatus } from '../../state/media/mediaStore.js';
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
  waiting: 'cloud-sync-outline',
  stale: 'cloud-clock-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  refused: 'cloud-alert-outline',
  appBehind: 'cloud-alert-outline',
  serverBehind: 'cloud-alert-outline',
};
const REFUSALS_SHOWN = 10;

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

/** What waits, in either direction, and when the last sync was. */
function SyncFacts() {
  const { t } = useTranslation();
  const { pending, scores, syncedAt } = useSync();
  const { toSend, toFetch } = useMediaStatus();
  const lines = Object.entries({ pending, scores, toSend, toFetch })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`sync.${name}`, { count }));
  lines.push(syncedAt === null ? t('sync.never') : t('sync.last', { date: new Date(syncedAt) }));
  return lines.map((line) => (
    <AppText key={line} variant="caption">
      {line}
    </AppText>
  ));
}

export function SyncDetails() {
  const { t } = useTranslation();
  const standing = useStanding();
  const refused = useSync((sync) => sync.refused);
  const refusals = new Set(refused.map(({ label, code }) => t(`sync.refusal.${code}`, { label })));
  return (
    <>
      <View style={layout.row}>
        <Icon name={ICONS[standing]} tone="figure" />
        <AppText style={layout.fill}>{t(`sync.${standing}`)}</AppText>
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SyncFacts />
        </View>
        <Button kind="quiet" label={t('sync.now')} onPress={catchUp} />
      </View>
      <SyncProgress />
      <MediaNotice />
      {[...refusals].slice(0, REFUSALS_SHOWN).map((message) => (
        <Notice key={message} kind="error" message={message} />
      ))}
    </>
  );
}
