import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withField } from '../../rules/anki/chooseSides.js';
import { PICTURE_TEXTS } from '../../rules/anki/noteDrafts.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { SwitchRow } from '../Choice.js';
import { OptionField } from '../OptionField.js';
import { TextField } from '../TextField.js';
import { columnOptions } from './columnOptions.js';

function SideFields({ types, settings, onChange }) {
  const { t } = useTranslation();
  const [typeId, setTypeId] = useState();
  // A cloze note's sides are its gaps.
  const choosable = types.filter(({ sides }) => !sides.isCloze);
  const type = choosable.find(({ id }) => id === typeId) ?? choosable[0];
  if (!type) return null;
  const fields = type.names.map((name, index) => ({
    index,
    name,
    sample: type.samples[index] ?? '',
  }));
  return (
    <>
      {choosable.length > 1 && (
        <OptionField
          label={t('anki.noteType')}
          options={choosable.map(({ id, name, noteCount: count }) => ({
            value: id,
            label: name,
            hint: t('anki.noteCount', { count }),
          }))}
          value={type.id}
          onChange={setTypeId}
        />
      )}
      <View style={styles.pair}>
        {['prompt', 'answer'].map((side) => {
          const chosen = type.sides[side];
          return (
            <OptionField
              key={side}
              label={t(`anki.fields.${side}`)}
              options={columnOptions(fields, t)}
              value={chosen.length === 1 ? chosen[0] : null}
              placeholder={chosen.map((at) => type.names[at]).join(' + ') || t('deck.columns.none')}
              onChange={(field) => onChange(withField(settings, type, side, field))}
              style={styles.half}
            />
          );
        })}
      </View>
    </>
  );
}

/** What can be chosen of an Anki package: its sides, the words for a lone picture, and progress. */
export function PackageControls({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const { types, hasProgress } = deck.layout;
  return (
    <>
      <SideFields types={types} settings={settings} onChange={onChange} />
      {Object.keys(PICTURE_TEXTS)
        .filter((kind) => deck.remarks[kind])
        .map((kind) => (
          <TextField
            key={kind}
            label={t(`anki.${kind}`)}
            hint={t(`anki.${kind}Hint`)}
            value={settings[kind] ?? PICTURE_TEXTS[kind]}
            onChangeText={(text) => onChange({ ...settings, [kind]: text })}
          />
        ))}
      {hasProgress && (
        <SwitchRow
          label={t('anki.afresh')}
          hint={t(settings.afresh ? 'anki.afreshOn' : 'anki.afreshOff')}
          value={Boolean(settings.afresh)}
          onChange={(afresh) => onChange({ ...settings, afresh })}
        />
      )}
    </>
  );
}
