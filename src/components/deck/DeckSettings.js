import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withMarks } from '../../rules/deck/changeSettings.js';
import { LIMITS } from '../../rules/limits.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { SwitchChip, SwitchRow } from '../Choice.js';
import { OptionField } from '../OptionField.js';
import { columnOptions } from './columnOptions.js';
import { Disclosure } from './Disclosure.js';
import { EncodingField } from './EncodingField.js';
import { MarkField } from './MarkField.js';

const MARKS = {
  separator: { tab: '\t', comma: ',', semicolon: ';', bar: '|', dash: ' - ' },
  rowEnd: { lineBreak: '\n', emptyLine: '\n\n', semicolon: ';' },
};
const SWITCHES = ['header', 'twoColumns', 'quotes'];

function SpareColumns({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const { columns, prompt, answer, wrong } = deck.layout;
  const spare = columnOptions(columns, t).filter(
    ({ value }) => value !== prompt.column && value !== answer.column,
  );
  if (spare.length === 0) return null;

  function setWrong(column, isOn) {
    const others = wrong.filter((index) => index !== column);
    onChange({
      ...settings,
      wrong: isOn ? [...others, column].slice(-LIMITS.distractors) : others,
    });
  }

  return (
    <>
      <View role="group" aria-label={t('deck.settings.wrong')} style={layout.tightStack}>
        <AppText variant="figure">{t('deck.settings.wrong')}</AppText>
        <View style={layout.wrap}>
          {spare.map(({ value, label }) => (
            <SwitchChip
              key={value}
              icon="plus"
              label={label}
              value={wrong.includes(value)}
              onChange={(isOn) => setWrong(value, isOn)}
            />
          ))}
        </View>
      </View>
      <View style={styles.pair}>
        {['prompt', 'answer'].map((side) => (
          <OptionField
            key={side}
            label={t(`deck.settings.${side}SayAs`)}
            options={[{ value: null, label: t('deck.columns.none') }, ...spare]}
            value={deck.layout[side].sayAsColumn}
            onChange={(column) => onChange({ ...settings, [`${side}SayAs`]: column })}
            style={styles.half}
          />
        ))}
      </View>
    </>
  );
}

export function DeckSettings({ deck, source, settings, onChange }) {
  const { t } = useTranslation();
  return (
    <Disclosure icon="tune-variant" label={t('deck.settings.title')}>
      <SpareColumns deck={deck} settings={settings} onChange={onChange} />
      <View style={styles.pair}>
        {Object.entries(MARKS).map(([name, marks]) => (
          <MarkField
            key={name}
            label={t(`deck.settings.${name}`)}
            marks={marks}
            value={settings[name] ?? deck.marks[name]}
            onChange={(mark) => onChange(withMarks(settings, { [name]: mark }))}
            style={styles.half}
          />
        ))}
      </View>
      <View style={layout.tightStack}>
        {SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`deck.settings.${name}`)}
            hint={t(`deck.settings.${name}Hint`)}
            value={settings[name] ?? deck.marks[name]}
            onChange={(isOn) => onChange(withMarks(settings, { [name]: isOn }))}
          />
        ))}
      </View>
      {source.file?.encoding === 'utf-8' && <EncodingField source={source} />}
    </Disclosure>
  );
}
