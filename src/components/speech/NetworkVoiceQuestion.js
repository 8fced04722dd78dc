import { useTranslation } from 'react-i18next';
import { describeLanguage } from '../../rules/speech/languages.js';
import { speaker, useSpeech } from '../../state/speech/speech.js';
import { ConfirmDialog } from '../Dialog.js';

/** Stands between a card and the first network voice that would read it. */
export function NetworkVoiceQuestion() {
  const { t } = useTranslation();
  const tag = useSpeech((speech) => speech.consentFor);
  if (!tag) return null;
  return (
    <ConfirmDialog
      kind="primary"
      title={t('speech.online.title')}
      message={t('speech.online.question', { language: describeLanguage(tag).name })}
      confirmLabel={t('speech.online.allow')}
      cancelLabel={t('speech.online.refuse')}
      onConfirm={() => speaker.answerConsent(true)}
      onCancel={() => speaker.answerConsent(false)}
    />
  );
}
