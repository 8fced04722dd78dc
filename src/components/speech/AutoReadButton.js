import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeLanguage } from '../../rules/speech/languages.js';
import { AUTO_READ_CHOICES } from '../../rules/study/choices.js';
import { autoReadAsAsked, chooseAutoRead } from '../../state/speech/autoRead.js';
import { useSettings } from '../../state/ui/settings.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { ChoiceRow } from '../Choice.js';
import { Dialog } from '../Dialog.js';

function AutoReadDialog({ session, question, onClose }) {
  const { t } = useTranslation();
  const usual = useSettings((settings) => settings.autoRead);
  const current = autoReadAsAsked(session);

  useEffect(() => {
    session.setPaused(true, 'autoRead');
    return () => session.setPaused(false, 'autoRead');
  }, [session]);

  function hintFor(choice) {
    if (choice === null) return t(`speech.autoRead.${usual}`);
    return question[choice] && describeLanguage(question[choice].lang).name;
  }

  function choose(choice) {
    chooseAutoRead(session, choice);
    onClose();
  }

  return (
    <Dialog title={t('speech.autoRead.label')} onClose={onClose}>
      <AppText tone="muted">{t('speech.autoRead.question')}</AppText>
      <View role="radiogroup" aria-label={t('speech.autoRead.label')}>
        {[null, ...AUTO_READ_CHOICES].map((choice) => (
          <ChoiceRow
            key={choice}
            role="radio"
            label={t(`speech.autoRead.${choice ?? 'usual'}`)}
            hint={hintFor(choice)}
            selected={choice === current}
            aria-checked={choice === current}
            onPress={() => choose(choice)}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** Opens the collection's auto-read choice. The session waits meanwhile, then reads by the new one. */
export const AutoReadButton = memo(function AutoReadButton({ session, question }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        kind="outline"
        icon="account-voice"
        label={t('speech.autoRead.label')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <AutoReadDialog session={session} question={question} onClose={() => setOpen(false)} />
      )}
    </>
  );
});
