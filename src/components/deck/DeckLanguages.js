import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FALLBACK_LANGUAGE } from '../../rules/deck/deckLanguages.js';
import { describeLanguage } from '../../rules/speech/languages.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { AppText } from '../AppText.js';
import { LanguageField } from '../speech/LanguageField.js';

const FIELDS = ['promptLang', 'answerLang'];

/** The two languages, and a question about any that is neither named nor `guessed`. */
export function DeckLanguages({ deck, guessed, settings, onChange }) {
  const { t } = useTranslation();
  const languageOf = (field) => settings[field] ?? deck.items[0][field] ?? guessed?.[field];
  const unknown = FIELDS.filter((field) => !languageOf(field));
  return (
    <>
      <View style={styles.pair}>
        {FIELDS.map((field) => (
          <LanguageField
            key={field}
            label={t(`deck.languages.${field}`)}
            value={languageOf(field)}
            placeholder={t(guessed ? 'deck.languages.choose' : 'deck.languages.detecting')}
            onChange={(tag) => onChange({ ...settings, [field]: tag })}
            style={styles.half}
          />
        ))}
      </View>
      {guessed && unknown.length > 0 && (
        <AppText variant="caption" tone="gold" role="status">
          {t(`deck.languages.ask.${unknown.length > 1 ? 'both' : unknown[0]}`, {
            language: describeLanguage(FALLBACK_LANGUAGE).name,
          })}
        </AppText>
      )}
    </>
  );
}
