import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_STATES } from '../../rules/study/itemFilter.js';
import { useTags } from '../../state/library/itemList.js';
import { styles } from '../../styles/components/library/ItemFilters.styles.js';
import { layout } from '../../styles/layout.js';
import { Button, IconButton } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { SearchField } from '../SearchField.js';
import { Pill } from './Pill.js';
import { areManyTags, TagList } from './TagList.js';

function TagFilterDialog({ collectionId, onClose, ...choice }) {
  const { t } = useTranslation();
  const tags = useTags(collectionId);
  return (
    <Dialog
      tall={areManyTags(tags.data)}
      title={t('list.byTag')}
      error={tags.error}
      onClose={onClose}
    >
      <TagList emptyMessage={t('tags.noneYet')} {...tags} {...choice} />
    </Dialog>
  );
}

/** The search field, the tag and the states that narrow a `list` of `useItemList`. */
export function ItemFilters({ collectionId, list: { choices, choose }, onSearchFocus }) {
  const { t } = useTranslation();
  const [isChoosingTag, setChoosingTag] = useState(false);
  return (
    <View>
      <View style={layout.row}>
        <View style={styles.search}>
          <SearchField
            label={t('list.search')}
            value={choices.search}
            onChangeText={(search) => choose({ search })}
            onFocus={onSearchFocus}
          />
          {choices.search !== '' && (
            <IconButton
              icon="close"
              label={t('list.clearSearch')}
              onPress={() => choose({ search: '' })}
              style={styles.clear}
            />
          )}
        </View>
        <Button
          kind="outline"
          icon="tag-outline"
          label={t('list.tag')}
          aria-label={t('list.byTag')}
          onPress={() => setChoosingTag(true)}
        />
      </View>
      <View role="group" aria-label={t('list.filters')} style={[styles.pills, styles.states]}>
        {ITEM_STATES.map((state) => (
          <Pill
            key={state}
            role="switch"
            label={t(`list.only.${state}`)}
            isOn={state === choices.only}
            aria-checked={state === choices.only}
            onPress={() => choose({ only: state === choices.only ? '' : state })}
          />
        ))}
        {choices.tag !== '' && (
          <Pill
            isOn
            icon="close"
            label={choices.tag}
            aria-label={t('list.clearTag', { tag: choices.tag })}
            onPress={() => choose({ tag: '' })}
          />
        )}
      </View>
      {isChoosingTag && (
        <TagFilterDialog
          collectionId={collectionId}
          chosen={choices.tag}
          onChoose={(tag) => {
            setChoosingTag(false);
            choose({ tag });
          }}
          onClose={() => setChoosingTag(false)}
        />
      )}
    </View>
  );
}
