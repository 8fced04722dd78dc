import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './Dialog.js';

/** The question that `useDiscardGuard` asks before typed text is lost. */
export function DiscardDialog({ guard }) {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onCancel={guard.stay}
      onConfirm={guard.discard}
    />
  );
}
