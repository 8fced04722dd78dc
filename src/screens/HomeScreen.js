import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInBanner, SyncIndicator, SyncProgress } from '../components/account/SyncStatus.js';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { CollectionTile } from '../components/collection/CollectionTile.js';
import { ResumePanel } from '../components/collection/ResumePanel.js';
import { EmptyState, ErrorNotice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { useGuardedNavigate } from '../state/access.js';
import { useCollections } from '../state/collections.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Home.styles.js';

const lastStudied = (collections) =>
  collections
    .filter(({ lastStudiedAt, figures }) => lastStudiedAt && figures.itemCount > 0)
    .sort((a, b) => b.lastStudiedAt - a.lastStudiedAt)[0];

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: collections, error, refetch } = useCollections();
  const open = useGuardedNavigate();
  const recent = collections && lastStudied(collections);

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
    <Screen tab title={t('common.appName')} footer={footer} actions={<SyncIndicator />}>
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
        <View style={[layout.tightStack, layout.grow]}>
          <AppText variant="heading" level={2}>
            {t('home.myCollections')}
          </AppText>
          {collections.length === 0 && (
            <EmptyState icon="cards-outline" message={t('home.empty')}>
              <Button
                kind="secondary"
                label={t('home.browse')}
                onPress={() => navigation.navigate('Courses')}
              />
            </EmptyState>
          )}
          <View style={styles.grid}>
            {collections.map((collection) => (
              <CollectionTile
                key={collection.id}
                collection={collection}
                onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
              />
            ))}
          </View>
        </View>
      )}
    </Screen>
  );
}
