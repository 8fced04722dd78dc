import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguages } from '../../state/library/collections.js';
import { showToast } from '../../state/ui/toast.js';
import { useAction } from '../../state/ui/useAction.js';
import { ConfirmDialog } from '../Dialog.js';
import { LanguageField } from '../speech/LanguageField.js';

/** Sets both languages on every item of a collection, starting from those of `sample`. */
export function LanguagesDialog({ collection, sample, onClose }) {
  const { t } = useTranslation();
  const [promptLang, setPromptLang] = useState(sample.promptLang);
  const [answerLang, setAnswerLang] = useState(sample.answerLang);
  const apply = useAction(() => setLanguages(collection.id, { promptLang, answerLang }), {
    onDone() {
      onClose();
      showToast(t('languages.applied'));
    },
  });
  return (
    <ConfirmDialog
      kind="primary"
      title={t('languages.setAll')}
      message={t('languages.setAllMessage', { count: collection.figures.itemCount })}
      confirmLabel={t('languages.apply')}
      busy={apply.busy}
      error={apply.error}
      onConfirm={apply.run}
      onCancel={onClose}
    >
      <LanguageField label={t('item.promptLang')} value={promptLang} onChange={setPromptLang} />
      <LanguageField label={t('item.answerLang')} value={answerLang} onChange={setAnswerLang} />
    </ConfirmDialog>
  );
}
