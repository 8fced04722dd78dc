import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../state/useExport.js';
import { Button } from './Button.js';
import { PrintDialog } from './PrintDialog.js';

export function ExportActions({ collection }) {
  const { t } = useTranslation();
  const exporting = useExport(collection);
  const [isPrinting, setPrinting] = useState(false);
  const isEmpty = collection.figures.itemCount === 0;
  return (
    <>
      <Button
        kind="outline"
        icon="tray-arrow-up"
        label={t('decks.export')}
        disabled={isEmpty}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      <Button
        kind="outline"
        icon="printer-outline"
        label={t('decks.print.open')}
        disabled={isEmpty}
        onPress={() => setPrinting(true)}
      />
      {isPrinting && !isEmpty && (
        <PrintDialog collection={collection} onClose={() => setPrinting(false)} />
      )}
    </>
  );
}
