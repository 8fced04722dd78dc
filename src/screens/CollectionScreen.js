import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { SyncProgress } from '../components/account/SyncStatus.js';
import { AppText } from '../components/AppText.js';
import { Button, IconButton } from '../components/Button.js';
import { CollectionGone } from '../components/library/CollectionGone.js';
import { CollectionTools } from '../components/library/CollectionTools.js';
import { ItemRow } from '../components/library/ItemRow.js';
import { MasteryPanel } from '../components/library/MasteryPanel.js';
import { ModePicker } from '../components/library/ModePicker.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SearchField } from '../components/TextField.js';
import { Unavailable } from '../components/Unavailable.js';
import { MODE_VIEWS } from '../modes/registry.js';
import { awaitsItems } from '../rules/sync/syncRows.js';
import { useGuardedNavigate } from '../state/plans/access.js';
import { useCollection, useIsLibraryPartial, useItemList } from '../state/library/collections.js';
import { useLocks } from '../state/plans/plan.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Collection.styles.js';
import { space } from '../styles/theme.js';

function Overview({ collection, isLocked, isPartial, hasMastery, onLayout, ...due }) {
  const { t } = useTranslation();
  const { description, source, figures } = collection;
  return (
    <View style={layout.stack} onLayout={onLayout}>
      {description !== '' && <AppText tone="muted">{description}</AppText>}
      {isLocked && <Notice message={t('collection.premiumLocked')} />}
      {isPartial && <SyncProgress />}
      {!isLocked && !isPartial && figures.itemCount === 0 && (
        <Notice message={t(`collection.empty.${source}`)} />
      )}
      {hasMastery && <MasteryPanel figures={figures} />}
      <ModePicker collection={collection} modes={MODE_VIEWS} {...due} />
    </View>
  );
}

export function CollectionScreen({ route }) {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const isPartial = useIsLibraryPartial();
  const { data: collection, error, refetch } = useCollection(collectionId);
  const list = useItemList(collectionId);
  const { isWide, height } = useWindowShape();
  const lockOn = useLocks();
  const open = useGuardedNavigate();
  // Kept here, because turning the screen moves the picker to another column.
  const [dueOnly, setDueOnly] = useState(false);
  const listRef = useRef(null);
  const overviewHeight = useRef(0);
  const editItem = useCallback(
    (itemId) => open('ItemEditor', { collectionId, itemId }),
    [open, collectionId],
  );

  if (collection === null) return <CollectionGone />;
  if (!collection) return <Unavailable error={error} onRetry={refetch} />;

  const isOwn = collection.source === 'own';
  const isLocked = Boolean(lockOn({ action: 'read', collection }));
  const items = isLocked ? [] : list.items;
  const { itemCount } = collection.figures;
  const overview = (
    <Overview
      collection={collection}
      isLocked={isLocked}
      isPartial={isPartial}
      hasMastery={!isWide && !awaitsItems(collection)}
      dueOnly={dueOnly}
      onDueOnly={setDueOnly}
      onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}
    />
  );
  const showItems = () =>
    listRef.current.scrollToOffset({ offset: overviewHeight.current + space.md });
  const addButtons = isOwn && (
    <View style={[layout.wrap, layout.grow, layout.shrink]}>
      <Button
        icon="plus"
        label={t('collection.addItem')}
        onPress={() => open('ItemEditor', { collectionId })}
        style={layout.grow}
      />
      <Button
        kind="outline"
        icon="tray-arrow-down"
        label={t('collection.import')}
        onPress={() => open('Import', { collectionId })}
        style={layout.grow}
      />
    </View>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {isWide && !awaitsItems(collection) && <MasteryPanel figures={collection.figures} />}
      {isWide ? addButtons : overview}
      <View style={layout.tightStack}>
        <AppText variant="heading" level={2}>
          {awaitsItems(collection)
            ? t('home.notDownloaded')
            : t('common.items', { count: itemCount })}
        </AppText>
        <CollectionTools collection={collection} />
        {itemCount > 0 && !isLocked && (
          <SearchField
            label={t('collection.search')}
            value={list.search}
            onChangeText={list.setSearch}
            onFocus={isWide ? undefined : showItems}
          />
        )}
        <ErrorNotice error={list.error} />
        {list.search !== '' && items?.length === 0 && (
          <AppText role="status" tone="muted">
            {t('collection.noMatch')}
          </AppText>
        )}
      </View>
    </View>
  );

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={collection.title}
      footer={!isWide && addButtons}
      actions={
        <>
          {!isWide && itemCount > 0 && (
            <IconButton
              icon="format-list-numbered"
              label={t('collection.showItems')}
              onPress={showItems}
            />
          )}
          {isOwn && (
            <IconButton
              icon="pencil"
              label={t('collection.edit')}
              onPress={() => open('CollectionEditor', { collectionId })}
            />
          )}
        </>
      }
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView style={layout.fill} contentContainerStyle={styles.pane}>
            {overview}
          </ScrollView>
        )}
        <FlatList
          ref={listRef}
          style={layout.fill}
          contentContainerStyle={styles.pane}
          data={items}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={8}
          windowSize={5}
          removeClippedSubviews={false}
          onEndReached={list.showMore}
          ListHeaderComponent={listHeader}
          // Room below a few matches, so that the search field stays where it is.
          ListFooterComponent={list.search ? <View style={{ height: height / 2 }} /> : null}
          renderItem={({ item, index }) => (
            <ItemRow item={item} number={index + 1} onEdit={isOwn ? editItem : undefined} />
          )}
        />
      </View>
    </Screen>
  );
}
