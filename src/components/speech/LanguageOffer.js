import { useTranslation } from 'react-i18next';
import { describeLanguage } from '../../rules/speech/languages.js';
import { useLanguageOffer } from '../../state/speech/languageOffer.js';
import { showError, showToast } from '../../state/ui/toast.js';
import { useAction } from '../../state/ui/useAction.js';
import { layout } from '../../styles/layout.js';
import { Button, IconButton } from '../Button.js';
import { Notice } from '../Notice.js';

/** Offers to correct a side that is read in English and plainly is not. */
export function LanguageOffer({ collection }) {
  const { t } = useTranslation();
  const { languages, accept, decline } = useLanguageOffer(collection);
  const correct = useAction(accept, {
    onDone: () => showToast(t('languages.applied')),
    onError: showError,
  });
  if (!languages) return null;

  const [side, otherSide] = Object.keys(languages);
  const [first, second] = new Set(
    Object.values(languages).map((tag) => describeLanguage(tag).name),
  );
  const language = second ? t('languages.offer.two', { first, second }) : first;
  return (
    <Notice message={t(`languages.offer.${otherSide ? 'both' : side}`, { language })}>
      <IconButton icon="close" label={t('languages.offer.decline')} onPress={decline} />
      <Button
        kind="secondary"
        label={t('languages.offer.accept', { language })}
        busy={correct.busy}
        onPress={correct.run}
        style={layout.wholeLine}
      />
    </Notice>
  );
}
