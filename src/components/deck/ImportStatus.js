import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '../../rules/deck/deckLanguages.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { AppText } from '../AppText.js';
import { MeterBar } from '../MeterBar.js';
import { standIns } from './DeckLanguages.js';
import { countToCheck } from './DeckReport.js';

const countsIn = (counts, t) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`deck.status.${kind}`, { count }))
    .join(' · ');

const updateSummary = ({ added, changed, removed }, t) =>
  countsIn({ added: added.length, changed: changed.length, removed: removed.length }, t);

/** A quick tap comes before the preview can ask about a language, so this tells of it too. */
export function savedMessage({ plan, unseenGuesses }, t) {
  if (plan.isUpdating) return t('deck.updated', { summary: updateSummary(plan, t) });
  const added = t('deck.added', { count: plan.added.length });
  const language = standIns(unseenGuesses.filter(isOpen), t);
  return language ? t('deck.languages.stoodIn', { added, language }) : added;
}

function Totals({ deck, plan, guessedLanguages = {} }) {
  const { t } = useTranslation();
  const rejected = deck.rejected.length;
  const skipped =
    deck.duplicates.length + plan.skipped.length + (deck.remarks.ignored?.length ?? 0);
  const languages = plan.added.length && Object.values(guessedLanguages).filter(isOpen).length;
  const notes = countsIn({ rejected, skipped, toCheck: countToCheck(deck), languages }, t);
  return (
    <>
      <AppText variant="strong">
        {plan.isUpdating
          ? updateSummary(plan, t) || t('deck.status.upToDate')
          : t('deck.status.ready', { count: plan.added.length })}
      </AppText>
      {notes !== '' && (
        <AppText variant="caption" tone={rejected > 0 ? 'wrong' : 'muted'}>
          {notes}
        </AppText>
      )}
    </>
  );
}

/** Stands beside "Add items", so that nothing is left out unseen below the fold. */
export function ImportStatus({ importing }) {
  const { t } = useTranslation();
  const {
    deck,
    reading: { isReading, progress },
  } = importing;
  if (!deck && !isReading) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      aria-busy={isReading}
      style={[styles.half, styles.status]}
    >
      {deck && progress === undefined ? (
        <Totals {...importing} />
      ) : (
        <>
          <AppText variant="strong">{t('deck.status.reading')}</AppText>
          <MeterBar label={t('deck.progress')} percent={Math.round((progress ?? 0) * 100)} />
        </>
      )}
    </View>
  );
}
