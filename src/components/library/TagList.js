import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tagsMatching } from '../../rules/tags.js';
import { AppText } from '../AppText.js';
import { ChoiceRow } from '../Choice.js';
import { FormScroll } from '../FormScroll.js';
import { Loading } from '../Loading.js';
import { SearchField } from '../SearchField.js';

const SEARCH_FROM = 10;
const MOST_ROWS = 100;

/** So many have a search field and scroll by themselves, which takes a tall dialog. */
export const areManyTags = (tags) => tags?.length >= SEARCH_FROM;

/** A dialog's rows to choose one tag from. `data` and `error` are those of `useTags`. */
export function TagList({ data: tags, error, chosen, emptyMessage, onChoose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const row = ({ tag, count }) => (
    <ChoiceRow
      key={tag}
      label={tag}
      aria-label={t('tags.row', { tag, count })}
      selected={tag === chosen}
      onPress={() => onChoose(tag)}
    >
      <AppText variant="figure">{t('common.number', { value: count })}</AppText>
    </ChoiceRow>
  );

  if (!tags) return !error && <Loading />;
  if (tags.length === 0) return <AppText tone="muted">{emptyMessage}</AppText>;
  if (!areManyTags(tags)) return <View>{tags.map(row)}</View>;
  const matches = tagsMatching(tags, search);
  return (
    <>
      <SearchField label={t('tags.search')} value={search} onChangeText={setSearch} />
      <FormScroll>
        {matches.slice(0, MOST_ROWS).map(row)}
        {matches.length === 0 && <AppText tone="muted">{t('tags.noMatch')}</AppText>}
        {matches.length > MOST_ROWS && (
          <AppText tone="muted">{t('tags.more', { count: matches.length - MOST_ROWS })}</AppText>
        )}
      </FormScroll>
    </>
  );
}
