import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CARDS_PER_SHEET, paperFor, PAPERS, printBatches } from '../../rules/deck/printSheets.js';
import { PRINTS_TO_FILE, usePrint } from '../../state/deck/useExport.js';
import { AppText } from '../AppText.js';
import { Segments } from '../Choice.js';
import { ConfirmDialog } from '../Dialog.js';
import { OptionField } from '../OptionField.js';

const localPaper = () => paperFor(new Intl.DateTimeFormat().resolvedOptions().locale);

export function PrintDialog({ collection, onClose }) {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(localPaper);
  const [batchIndex, setBatchIndex] = useState(0);
  const printing = usePrint(collection, onClose);
  const batches = printBatches(collection.figures.itemCount);
  const batch = batches[batchIndex] ?? batches[0];
  const cards = batch.last - batch.first + 1;
  return (
    <ConfirmDialog
      kind="primary"
      title={t('deck.print.title')}
      confirmLabel={t(PRINTS_TO_FILE ? 'deck.print.share' : 'deck.print.start')}
      busy={printing.busy}
      error={printing.error}
      onCancel={onClose}
      onConfirm={() => printing.run({ ...batch, paper })}
    >
      <AppText variant="strong">
        {t('deck.print.cards', { count: cards })}{' '}
        {t('deck.print.sheets', { count: Math.ceil(cards / CARDS_PER_SHEET) })}
      </AppText>
      <AppText>{t('deck.print.steps')}</AppText>
      {batches.length > 1 && (
        <OptionField
          label={t('deck.print.batch')}
          options={batches.map((range, value) => ({ value, label: t('deck.print.range', range) }))}
          value={batchIndex}
          onChange={setBatchIndex}
        />
      )}
      {PRINTS_TO_FILE && (
        <Segments
          label={t('deck.print.paper')}
          options={Object.keys(PAPERS).map((value) => ({
            value,
            label: t(`deck.print.${value}`),
          }))}
          value={paper}
          onChange={setPaper}
        />
      )}
    </ConfirmDialog>
  );
}
