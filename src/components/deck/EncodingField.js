import { useTranslation } from 'react-i18next';
import { ENCODINGS } from '../../rules/deck/decodeDeck.js';
import { OptionField } from '../OptionField.js';

export function EncodingField({ settings, onChange }) {
  const { t } = useTranslation();
  return (
    <OptionField
      label={t('deck.settings.encoding')}
      options={ENCODINGS.map((value) => ({ value, label: t(`deck.encodings.${value}`) }))}
      value={settings.encoding ?? 'utf-8'}
      onChange={(encoding) => onChange({ ...settings, encoding })}
    />
  );
}
