import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncNotices } from '../components/account/SyncNotices.js';
import { SyncIndicator, SyncProgress } from '../components/account/SyncStatus.js';
import { AppText } from '../components/AppText.js';
import { StorageWarning } from '../components/backup/StorageWarning.js';
import { Button, IconButton } from '../components/Button.js';
import { CollectionTile } from '../components/library/CollectionTile.js';
import { EmptyState, ErrorNotice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { ContinueStudying } from '../components/study/ContinueStudying.js';
import { SearchField } from '../components/SearchField.js';
import { withTitleMatching } from '../rules/text.js';
import { useGuardedNavigate } from '../state/plans/access.js';
import { useCollections, useIsLibraryPartial } from '../state/library/collections.js';
import { useToday } from '../state/study/today.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Home.styles.js';

const SEARCH_FROM = 10;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useCollections();
  const today = useToday();
  // The list waits for the plan above it, so that it never jumps from under a finger.
  const collections = today === undefined ? undefined : data;
  const isPartial = useIsLibraryPartial();
  const open = useGuardedNavigate();
  const [search, setSearch] = useState('');
  const openCollection = useCallback(
    (collectionId) => navigation.navigate('Collection', { collectionId }),
    [navigation],
  );

  const nothingListed =
    search || isPartial ? (
      <AppText role="status" tone="muted">
        {t(search ? 'home.noMatch' : 'home.arriving')}
      </AppText>
    ) : (
      <EmptyState icon="cards-outline" message={t('home.empty')}>
        <Button
          kind="secondary"
          label={t('home.browse')}
          onPress={() => navigation.navigate('Courses')}
        />
      </EmptyState>
    );
  const list = {
    data: collections && withTitleMatching(collections, search),
    renderItem: ({ item }) => <CollectionTile collection={item} onOpen={openCollection} />,
    ListEmptyComponent: collections && isPartial !== undefined ? nothingListed : null,
    // On a narrow screen each pair wraps into one column.
    numColumns: 2,
    columnWrapperStyle: [styles.grid, styles.gridRow],
    initialNumToRender: 2,
    maxToRenderPerBatch: 3,
    windowSize: 5,
  };
  // At a launch Home is drawn before the library is open, which these buttons need.
  const footer = (data || error) && (
    <>
      <Button
        kind={today?.next ? 'outline' : 'primary'}
        icon="plus"
        label={t('home.create')}
        onPress={() => open('CollectionEditor')}
        style={layout.grow}
      />
      <Button
        kind="outline"
        label={t('home.import')}
        onPress={() => open('Import')}
        style={layout.grow}
      />
    </>
  );
  const actions = (
    <>
      <SyncIndicator />
      <IconButton
        icon="chart-bar"
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
    </>
  );
  return (
    <Screen tab title={t('common.appName')} footer={footer} list={list} actions={actions}>
      <SyncNotices />
      <SyncProgress />
      <ErrorNotice error={error} onRetry={refetch} />
      {/* Left out during a search, so that the matches have room above the keyboard. */}
      {collections && search === '' && (
        <ContinueStudying today={today} collections={collections} onOpen={openCollection} />
      )}
      <StorageWarning collections={search === '' ? collections : []} />
      {collections && (
        <View style={styles.listHeading}>
          <AppText variant="heading" level={2}>
            {t('home.myCollections')}
          </AppText>
          {(collections.length >= SEARCH_FROM || search !== '') && (
            <SearchField label={t('home.search')} value={search} onChangeText={setSearch} />
          )}
        </View>
      )}
    </Screen>
  );
}
