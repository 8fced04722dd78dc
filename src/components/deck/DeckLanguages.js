import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '../../rules/deck/deckLanguages.js';
import { describeLanguage } from '../../rules/speech/languages.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { AppText } from '../AppText.js';
import { LanguageField } from '../speech/LanguageField.js';

const FIELDS = ['promptLang', 'answerLang'];

/** What stands in for the languages that are not known, as in "Russian and English". */
export function standIns(guesses, t) {
  const [first, second] = new Set(guesses.map(({ tag }) => describeLanguage(tag).name));
  return second ? t('deck.languages.two', { first, second }) : first;
}

/** The two languages, and a question about any that is neither named nor surely `guessed`. */
export function DeckLanguages({ deck, guessed = {}, settings, onChange }) {
  const { t } = useTranslation();
  const namedIn = (field) => settings[field] ?? deck.items[0][field];
  const unnamed = FIELDS.filter((field) => !namedIn(field));
  const open = unnamed.filter((field) => isOpen(guessed[field]));
  const languageOf = (field) =>
    namedIn(field) ?? (open.includes(field) ? null : guessed[field]?.tag);
  return (
    <>
      <View style={styles.pair}>
        {FIELDS.map((field) => (
          <LanguageField
            key={field}
            label={t(`deck.languages.${field}`)}
            value={languageOf(field)}
            placeholder={t(guessed[field] ? 'deck.languages.choose' : 'deck.languages.detecting')}
            onChange={(tag) => onChange({ ...settings, [field]: tag })}
            style={styles.half}
          />
        ))}
      </View>
      {open.length > 0 ? (
        <AppText variant="caption" tone="gold">
          {t(`deck.languages.ask.${open.length > 1 ? 'both' : open[0]}`, {
            language: standIns(
              open.map((field) => guessed[field]),
              t,
            ),
          })}
        </AppText>
      ) : (
        unnamed.some((field) => guessed[field]?.isSure === false) && (
          <AppText variant="caption">{t('deck.languages.usual')}</AppText>
        )
      )}
    </>
  );
}
