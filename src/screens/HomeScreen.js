import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInBanner, SyncIndicator, SyncProgress } from '../components/account/SyncStatus.js';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { CollectionTile } from '../components/library/CollectionTile.js';
import { ResumePanel } from '../components/library/ResumePanel.js';
import { EmptyState, ErrorNotice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SearchField } from '../components/TextField.js';
import { withTitleMatching } from '../rules/text.js';
import { useGuardedNavigate } from '../state/plans/access.js';
import { useCollections, useIsLibraryPartial } from '../state/library/collections.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Home.styles.js';

const SEARCH_FROM = 10;

const lastStudied = (collections) =>
  collections
    .filter(({ lastStudiedAt, figures }) => lastStudiedAt && figures.itemCount > 0)
    .sort((a, b) => b.lastStudiedAt - a.lastStudiedAt)[0];

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: collections, error, refetch } = useCollections();
  const isPartial = useIsLibraryPartial();
  const open = useGuardedNavigate();
  const [search, setSearch] = useState('');
  // Left out during a search, so that the matches have room above the keyboard.
  const recent = collections && search === '' && lastStudied(collections);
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
    initialNumToRender: 6,
    maxToRenderPerBatch: 3,
    windowSize: 5,
  };
  const footer = (
    <>
      <Button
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
  return (
    <Screen tab title={t('common.appName')} footer={footer} list={list} actions={<SyncIndicator />}>
      <SignInBanner />
      <SyncProgress />
      <ErrorNotice error={error} onRetry={refetch} />
      {recent && (
        <View style={layout.tightStack}>
          <AppText variant="heading" level={2}>
            {t('home.continueStudying')}
          </AppText>
          <ResumePanel collection={recent} />
        </View>
      )}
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
