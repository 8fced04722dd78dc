import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLibraryPartial } from '../../state/library/collections.js';
import { useExport } from '../../state/deck/useExport.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { PrintDialog } from './PrintDialog.js';

export function ExportActions({ collection }) {
  const { t } = useTranslation();
  const exporting = useExport(collection);
  const [isPrinting, setPrinting] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const isPartial = useIsLibraryPartial();
  const isEmpty = collection.figures.itemCount === 0;
  return (
    <>
      <Button
        kind="outline"
        icon="tray-arrow-up"
        label={t('deck.export')}
        disabled={isEmpty}
        busy={exporting.busy}
        onPress={isPartial ? () => setAsking(true) : exporting.run}
      />
      <Button
        kind="outline"
        icon="printer-outline"
        label={t('deck.print.open')}
        disabled={isEmpty}
        onPress={() => setPrinting(true)}
      />
      {isAsking && (
        <ConfirmDialog
          kind="primary"
          title={t('sync.exportPartialTitle')}
          message={t('sync.exportPartialMessage')}
          confirmLabel={t('sync.exportPartial')}
          onCancel={() => setAsking(false)}
          busy={exporting.busy}
          onConfirm={() => exporting.run().then(() => setAsking(false))}
        />
      )}
      {isPrinting && !isEmpty && (
        <PrintDialog collection={collection} onClose={() => setPrinting(false)} />
      )}
    </>
  );
}
