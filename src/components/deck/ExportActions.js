import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLibraryPartial } from '../../state/library/collections.js';
import { useExport } from '../../state/deck/useExport.js';
import { Button, IconButton } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { PrintDialog } from './PrintDialog.js';

export function ExportButton({ collection }) {
  const { t } = useTranslation();
  const exporting = useExport(collection);
  const [isAsking, setAsking] = useState(false);
  const isPartial = useIsLibraryPartial();
  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        label={t('deck.export')}
        disabled={collection.figures.itemCount === 0 || exporting.busy}
        onPress={isPartial ? () => setAsking(true) : exporting.run}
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
    </>
  );
}

export function PrintButton({ collection, style }) {
  const { t } = useTranslation();
  const [isPrinting, setPrinting] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="printer-outline"
        label={t('deck.print.open')}
        onPress={() => setPrinting(true)}
        style={style}
      />
      {isPrinting && <PrintDialog collection={collection} onClose={() => setPrinting(false)} />}
    </>
  );
}
