import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withMarks } from '../../rules/deck/changeSettings.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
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

function Guess({ guess: { kind, line, text, columns }, settings, onChange }) {
  const { t } = useTranslation();
  const names = columns?.map((column) => columnLabel(column, t)).join(', ');
  return (
    <View role="listitem" style={layout.row}>
      <AppText variant="caption" tone={kind === 'none' ? 'gold' : 'muted'} style={layout.fill}>
        {t(`deck.guesses.${kind}`, { line, text: text ?? names })}
      </AppText>
      {kind in UNDOS && (
        <Button
          kind="quiet"
          label={t(`deck.otherwise.${kind}`)}
          onPress={() => onChange(withMarks(settings, UNDOS[kind]))}
        />
      )}
    </View>
  );
}

/** A line for each thing that was guessed about the source as a whole. */
export function DeckGuesses({ deck, ...editing }) {
  const { t } = useTranslation();
  const guesses = deck.guesses.filter((guess) => !isOffer(guess));
  if (guesses.length === 0) return null;
  return (
    <View role="list" aria-label={t('deck.guesses.title')} style={styles.guesses}>
      {guesses.map((guess) => (
        <Guess key={guess.kind} guess={guess} {...editing} />
      ))}
    </View>
  );
}
