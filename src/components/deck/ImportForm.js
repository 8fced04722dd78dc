import { useTranslation } from 'react-i18next';
import { ENCODINGS } from '../../rules/deck/decodeDeck.js';
import { Button } from '../Button.js';
import { ErrorNotice, Notice } from '../Notice.js';
import { TextField } from '../TextField.js';
import { DeckPreview } from './DeckPreview.js';
import { DeckReport } from './DeckReport.js';
import { DeckSettings } from './DeckSettings.js';
import { DeckSource } from './DeckSource.js';
import { DeckUpdate } from './DeckUpdate.js';
import { EncodingField } from './EncodingField.js';
import { DeckOffers, hasOffer } from './Guesses.js';
import { SourceTips } from './SourceTips.js';

function ReadingFault({ importing }) {
  const { t } = useTranslation();
  const { error, settings, setSettings, resetSettings } = importing;
  const needsEncoding = error?.code === 'deckWrongEncoding';
  const [likeliest] = ENCODINGS;
  return (
    <>
      <ErrorNotice error={error} />
      {needsEncoding && (
        <Button
          kind="secondary"
          label={t('deck.source.readAs', { encoding: t(`deck.encodings.${likeliest}`) })}
          onPress={() => setSettings({ ...settings, encoding: likeliest })}
        />
      )}
      {(needsEncoding || settings.encoding !== undefined) && (
        <EncodingField settings={settings} onChange={setSettings} />
      )}
      {error && !needsEncoding && resetSettings && (
        <Button kind="outline" label={t('deck.settings.reset')} onPress={resetSettings} />
      )}
    </>
  );
}

function DeckReview({ importing, needsTitle }) {
  const { t } = useTranslation();
  const { deck, plan, settings, setSettings, choices, setChoices } = importing;
  const editing = { deck, settings, onChange: setSettings };
  const hasItems = deck.items.length > 0;
  const hasLines =
    hasItems || [deck.rejected, deck.guesses, ...Object.values(deck.remarks)].flat().length > 0;
  if (!hasLines && importing.input.file) {
    return <Notice kind="error" message={t('deck.source.emptyFile')} />;
  }
  return (
    <>
      {needsTitle && <TextField label={t('collection.title')} {...importing.titleField} />}
      <DeckOffers {...editing} />
      {!hasItems && !hasOffer(deck) && <Notice message={t('deck.preview.noPairs')} />}
      {plan.mayUpdate && <DeckUpdate plan={plan} choices={choices} onChange={setChoices} />}
      <DeckPreview {...editing} plan={plan} guessedLanguages={importing.guessedLanguages} />
      <DeckReport deck={deck} plan={plan} />
      {deck.layout.marks && <DeckSettings {...editing} />}
    </>
  );
}

export function ImportForm({ importing, needsTitle }) {
  const { input, deck, reading } = importing;
  return (
    <>
      <DeckSource input={input} />
      <ReadingFault importing={importing} />
      {deck && <DeckReview importing={importing} needsTitle={needsTitle} />}
      {!deck && !reading.isReading && <SourceTips />}
    </>
  );
}
