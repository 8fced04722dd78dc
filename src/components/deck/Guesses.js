import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withMarks } from '../../rules/deck/changeSettings.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { columnLabel } from './columnOptions.js';

// The settings that take the other reading, where it is likely enough to deserve one tap.
const OFFERS = { unpaired: { separator: '\n', rowEnd: '\n' }, htmlKept: { html: true } };
const UNDOS = { header: { header: false }, bullets: { tidy: false } };

const isOffer = ({ kind }) => kind in OFFERS;

export const hasOffer = (deck) => deck.guesses.some(isOffer);

export function DeckOffers({ deck, settings, onChange }) {
  const { t } = useTranslation();
  return deck.guesses.filter(isOffer).map(({ kind }) => (
    <Notice key={kind} message={t(`deck.guesses.${kind}`)}>
      <Button
        kind="secondary"
        label={t(`deck.otherwise.${kind}`)}
        onPress={() => onChange(withMarks(settings, OFFERS[kind]))}
      />
    </Notice>
  ));
}

/** A line for each thing that was guessed about the source as a whole. */
export function DeckGuesses({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const guesses = deck.guesses.filter((guess) => !isOffer(guess));
  if (guesses.length === 0) return null;
  return (
    <View role="list" aria-label={t('deck.guesses.title')}>
      {guesses.map(({ kind, line, columns, text = columns
          ?.map((column) => columnLabel(column, t))
          .join(', ') }) => (
        <View key={kind} role="listitem" style={layout.row}>
          <AppText
            variant="caption"
            tone={kind === 'none' ? 'gold' : undefined}
            style={layout.fill}
          >
            {t(`deck.guesses.${kind}`, { line, text })}
          </AppText>
          {kind in UNDOS && (
            <Button
              kind="quiet"
              label={t(`deck.otherwise.${kind}`)}
              onPress={() => onChange(withMarks(settings, UNDOS[kind]))}
            />
          )}
        </View>
      ))}
    </View>
  );
}
