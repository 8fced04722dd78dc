import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Collection.styles.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { ErrorNotice } from '../Notice.js';
import { BulkActions, SetAsideButton } from './BulkActions.js';
import { CollectionTools } from './CollectionTools.js';
import { ItemFilters } from './ItemFilters.js';
import { StudyThese } from './StudyThese.js';

/** The next step with what a filter shows. */
function NextStep({ collection, list: { filter, tally, showAll }, ...picker }) {
  const { t } = useTranslation();
  if (tally.itemCount === 0) {
    const isStateAlone = filter.only && !filter.search && !filter.tag;
    return (
      <View style={layout.row}>
        <AppText role="status" tone="muted" style={layout.fill}>
          {t(isStateAlone ? `list.none.${filter.only}` : 'list.noMatch')}
        </AppText>
        <Button kind="quiet" label={t('list.showAll')} onPress={showAll} />
      </View>
    );
  }
  if (tally.itemCount > tally.asideCount) return <StudyThese filter={filter} {...picker} />;
  return (
    <View style={layout.wrap}>
      <Button
        disabled
        kind="outline"
        icon="play"
        label={t('list.studyThese')}
        style={layout.grow}
      />
      <SetAsideButton
        collection={collection}
        filter={filter}
        kind="secondary"
        setAside={false}
        label={t('bulk.bringTheseBack')}
        style={layout.grow}
      />
    </View>
  );
}

/** What stands between a collection's modes and its rows. `list` comes from `useItemList`. */
export function ListHeader({ collection, list, isLocked, onSearchFocus, modes, starts }) {
  const { t } = useTranslation();
  const [showsActions, setShowsActions] = useState(false);
  const { filter, tally } = list;
  const shown = tally ?? collection.figures;
  const hasRows = collection.figures.itemCount > 0 && !isLocked;
  const hasActions = hasRows || collection.source === 'course';
  const heading = awaitsItems(collection)
    ? t('home.notDownloaded')
    : t(tally ? 'list.shown' : 'common.items', { count: shown.itemCount });

  return (
    <View style={styles.listHeader}>
      <View style={styles.heading}>
        <AppText
          variant="heading"
          level={2}
          aria-live="polite"
          style={[layout.grow, layout.shrink]}
        >
          {heading}
        </AppText>
        {hasRows && (
          <Button
            kind="quiet"
            icon="playlist-check"
            label={t('list.goThroughAll')}
            disabled={shown.itemCount === shown.asideCount}
            onPress={() => starts.start({ chain: 'all', ...filter })}
          />
        )}
        {hasActions && (
          <IconButton
            kind={showsActions ? 'secondary' : 'quiet'}
            icon="dots-horizontal"
            label={t('list.actions')}
            aria-expanded={showsActions}
            onPress={() => setShowsActions(!showsActions)}
          />
        )}
      </View>
      {hasActions && showsActions && (
        <View style={styles.actions}>
          {hasRows && <BulkActions collection={collection} filter={filter} shown={shown} />}
          {filter && <AppText variant="figure">{t('bulk.whole')}</AppText>}
          <CollectionTools collection={collection} />
        </View>
      )}
      {(hasRows || filter) && (
        <ItemFilters collectionId={collection.id} list={list} onSearchFocus={onSearchFocus} />
      )}
      <ErrorNotice error={list.error} />
      {tally && <NextStep collection={collection} list={list} modes={modes} starts={starts} />}
    </View>
  );
}
