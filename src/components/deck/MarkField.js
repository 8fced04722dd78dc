import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { OptionField } from '../OptionField.js';
import { TextField } from '../TextField.js';

const OWN = 'own';

// A one-line field takes no tab or line break, so they are typed as Quizlet has them typed.
const fromTyped = (text) => text.replaceAll('\\n', '\n').replaceAll('\\t', '\t');

/** A separator: one of `marks`, which are keyed by their names, or the user's own. */
export function MarkField({ label, marks, value, onChange, style }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const isOwn = typed !== null || !Object.values(marks).includes(value);
  const options = Object.entries({ ...marks, [OWN]: OWN }).map(([name, mark]) => ({
    value: mark,
    label: t(`deck.marks.${name}`),
  }));

  function choose(mark) {
    setTyped(mark === OWN ? '' : null);
    if (mark !== OWN) onChange(mark);
  }

  function type(text) {
    setTyped(text);
    onChange(fromTyped(text) || undefined);
  }

  return (
    <View style={[layout.tightStack, style]}>
      <OptionField label={label} options={options} value={isOwn ? OWN : value} onChange={choose} />
      {isOwn && (
        <TextField
          label={t('deck.marks.ownFor', { label })}
          hint={t('deck.marks.ownHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={20}
          value={typed ?? value}
          onChangeText={type}
        />
      )}
    </View>
  );
}
