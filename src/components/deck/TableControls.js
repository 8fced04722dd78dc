import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withColumn } from '../../rules/deck/changeSettings.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { OptionField } from '../OptionField.js';
import { columnOptions } from './columnOptions.js';

/** The sheet and the columns that the items come from, where there is a choice. */
export function TableControls({ deck, source, settings, onChange }) {
  const { t } = useTranslation();
  const { columns } = deck.layout;
  return (
    <>
      {source.sheets?.length > 1 && (
        <OptionField
          label={t('deck.columns.sheet')}
          options={source.sheets.map(({ name, rows }, value) => ({
            value,
            label: name,
            hint: t('deck.columns.sheetRows', { count: rows.length }),
          }))}
          value={settings.sheet ?? 0}
          onChange={(sheet) => onChange({ sheet })}
        />
      )}
      {columns.length > 2 && (
        <View style={styles.pair}>
          {['prompt', 'answer'].map((side) => (
            <OptionField
              key={side}
              label={t(`deck.columns.${side}`)}
              options={columnOptions(columns, t)}
              value={deck.layout[side]}
              placeholder={t('deck.columns.none')}
              onChange={(column) => onChange(withColumn(settings, deck.layout, side, column))}
              style={styles.half}
            />
          ))}
        </View>
      )}
    </>
  );
}
