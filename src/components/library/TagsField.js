import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestTags } from '../../rules/tags.js';
import { useTags } from '../../state/library/itemList.js';
import { styles } from '../../styles/components/library/ItemFilters.styles.js';
import { TextField } from '../TextField.js';
import { Pill } from './Pill.js';

function Suggestions({ collectionId, value, onChangeText }) {
  const { t } = useTranslation();
  const { data: known = [] } = useTags(collectionId);
  return (
    <View style={styles.pills}>
      {suggestTags(value, known).map(({ tag, text }) => (
        <Pill
          key={tag}
          icon="plus"
          label={tag}
          aria-label={t('tags.add', { tag })}
          onPress={() => onChangeText(text)}
        />
      ))}
    </View>
  );
}

/** Offers the collection's own tags, but only once it is used, since finding them reads every item. */
export function TagsField({ collectionId, error, ...field }) {
  const { t } = useTranslation();
  const [isUsed, setUsed] = useState(false);
  const { value, onChangeText } = field;
  return (
    <View>
      <TextField
        label={t('tags.label')}
        hint={t('tags.hint')}
        error={error && t('tags.error', { error, hint: t('tags.hint') })}
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setUsed(true)}
        {...field}
      />
      {isUsed && (
        <Suggestions collectionId={collectionId} value={value} onChangeText={onChangeText} />
      )}
    </View>
  );
}
