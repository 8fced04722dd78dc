import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { Button, IconButton } from '../components/Button.js';
import { ExportButton } from '../components/deck/ExportActions.js';
import { CollectionGone } from '../components/library/CollectionGone.js';
import { CollectionOverview } from '../components/library/CollectionOverview.js';
import { ItemRow } from '../components/library/ItemRow.js';
import { ListHeader } from '../components/library/ListHeader.js';
import { StudyOptionsDialog } from '../components/library/StudyOptions.js';
import { Screen } from '../components/Screen.js';
import { LanguageOffer } from '../components/speech/LanguageOffer.js';
import { Unavailable } from '../components/Unavailable.js';
import { MODE_VIEWS } from '../modes/registry.js';
import { OPTION_COUNT } from '../rules/study/options.js';
import { useCollection } from '../state/library/collections.js';
import { useItemList } from '../state/library/itemList.js';
import { useModeStarts } from '../state/library/useModeStarts.js';
import { useGuardedNavigate } from '../state/plans/access.js';
import { useLocks } from '../state/plans/plan.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Collection.styles.js';

function AddButtons({ isLocked, isNextStep, onAdd, onImport, style }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        kind={isNextStep && !isLocked ? 'primary' : 'outline'}
        icon={isLocked ? 'lock' : 'plus'}
        label={t('collection.addItem')}
        onPress={onAdd}
        style={style}
      />
      <Button
        kind="outline"
        icon={isLocked ? 'lock' : 'tray-arrow-down'}
        label={t('collection.import')}
        onPress={onImport}
        style={style}
      />
    </>
  );
}

function Collection({ collection, list }) {
  const { t } = useTranslation();
  const { id: collectionId } = collection;
  const { isWide, height } = useWindowShape();
  const lockOn = useLocks();
  const open = useGuardedNavigate();
  const picker = { modes: MODE_VIEWS, starts: useModeStarts(collection), list };
  // Kept here, because turning the screen moves the overview to another column.
  const [showsOptions, setShowsOptions] = useState(false);
  const listRef = useRef(null);
  const overviewHeight = useRef(0);
  const editItem = useCallback(
    (itemId) => open('ItemEditor', { collectionId, itemId }),
    [open, collectionId],
  );

  const isOwn = collection.source === 'own';
  const isLocked = Boolean(lockOn({ action: 'read', collection }));
  const overview = (
    <CollectionOverview
      collection={collection}
      onOptions={() => setShowsOptions(true)}
      {...picker}
    />
  );
  const makeRoomForMatches = () =>
    listRef.current.scrollToOffset({ offset: overviewHeight.current });
  const addButtons = isOwn && !collection.isRecovered && (
    <AddButtons
      isLocked={Boolean(lockOn({ action: 'edit', collection }))}
      isNextStep={collection.figures.itemCount < OPTION_COUNT}
      onAdd={() => open('ItemEditor', { collectionId })}
      onImport={() => {
        list.showAll();
        open('Import', { collectionId });
      }}
      style={!isWide && layout.grow}
    />
  );
  const actions = isOwn && (
    <>
      {isWide && addButtons}
      <ExportButton collection={collection} />
      <IconButton
        icon="pencil"
        label={t('collection.edit')}
        onPress={() => open('CollectionEditor', { collectionId })}
      />
    </>
  );

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={collection.title}
      footer={!isWide && addButtons}
      actions={actions}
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
          data={isLocked ? [] : list.rows}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={8}
          windowSize={5}
          removeClippedSubviews={false}
          onEndReached={list.showMore}
          ListHeaderComponent={
            <View style={styles.aboveRows}>
              <View
                style={layout.tightStack}
                onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}
              >
                {!isWide && overview}
                <LanguageOffer collection={collection} />
              </View>
              <ListHeader
                collection={collection}
                isLocked={isLocked}
                onSearchFocus={isWide ? undefined : makeRoomForMatches}
                {...picker}
              />
            </View>
          }
          // Room below a few matches, so that the search field stays where it is.
          ListFooterComponent={list.filter && <View style={{ height: 0.6 * height }} />}
          renderItem={({ item }) => (
            <ItemRow item={item} number={item.number} onEdit={isOwn ? editItem : undefined} />
          )}
        />
      </View>
      {showsOptions && (
        <StudyOptionsDialog collection={collection} onClose={() => setShowsOptions(false)} />
      )}
    </Screen>
  );
}

export function CollectionScreen({ route }) {
  const { collectionId } = route.params;
  const { data: collection, error, refetch } = useCollection(collectionId);
  const list = useItemList(collectionId);
  if (collection === null) return <CollectionGone />;
  if (!collection) return <Unavailable error={error} onRetry={refetch} />;
  return <Collection collection={collection} list={list} />;
}
