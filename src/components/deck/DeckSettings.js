import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withMarks, withUse } from '../../rules/deck/changeSettings.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { SwitchRow } from '../Choice.js';
import { OptionField } from '../OptionField.js';
import { columnLabel } from './columnOptions.js';
import { Disclosure } from './Disclosure.js';
import { EncodingField } from './EncodingField.js';
import { MarkField } from './MarkField.js';

const MARKS = {
  separator: {
    tab: '\t',
    comma: ',',
    semicolon: ';',
    bar: '|',
    dash: ' - ',
    colon: ': ',
    arrow: ' -> ',
    equals: ' = ',
    spaces: '  ',
    lineBreak: '\n',
  },
  rowEnd: { lineBreak: '\n', emptyLine: '\n\n', semicolon: ';' },
};
const USES = ['none', 'note', 'tags', 'wrong', 'promptSayAs', 'answerSayAs'];
const SWITCHES = ['header', 'tidy', 'html', 'twoColumns', 'quotes'];

function SpareColumns({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const spare = deck.layout.columns.filter(({ use, sample }) => sample && USES.includes(use));
  if (spare.length === 0) return null;
  return (
    <View style={styles.pair}>
      {spare.map((column) => (
        <OptionField
          key={column.index}
          label={
            column.name
              ? t('deck.columns.named', { name: columnLabel(column, t) })
              : columnLabel(column, t)
          }
          options={USES.map((value) => ({ value, label: t(`deck.uses.${value}`) }))}
          value={column.use}
          onChange={(use) => onChange(withUse(settings, deck.layout, column.index, use))}
          style={styles.half}
        />
      ))}
    </View>
  );
}

/** Only the settings that bear on this source, which are those among its `marks`. */
export function DeckSettings({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const valueOf = (name) => settings[name] ?? deck.layout.marks[name];
  const applies = (name) => deck.layout.marks[name] !== undefined;
  const change = (name) => (value) => onChange(withMarks(settings, { [name]: value }));
  return (
    <Disclosure icon="tune-variant" label={t('deck.settings.title')}>
      <SpareColumns deck={deck} settings={settings} onChange={onChange} />
      {applies('separator') && (
        <View style={styles.pair}>
          {Object.entries(MARKS).map(([name, marks]) => (
            <MarkField
              key={name}
              label={t(`deck.settings.${name}`)}
              marks={marks}
              value={valueOf(name)}
              onChange={change(name)}
              style={styles.half}
            />
          ))}
        </View>
      )}
      <View style={layout.tightStack}>
        {SWITCHES.filter(applies).map((name) => (
          <SwitchRow
            key={name}
            label={t(`deck.settings.${name}`)}
            hint={t(`deck.settings.${name}Hint`)}
            value={valueOf(name) === true}
            onChange={change(name)}
          />
        ))}
      </View>
      {deck.source.bytes && !settings.encoding && (
        <EncodingField settings={settings} onChange={onChange} />
      )}
    </Disclosure>
  );
}
