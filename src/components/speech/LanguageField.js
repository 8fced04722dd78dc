import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasKeyboard } from '../../platform/keyboard';
import { describeLanguage, searchLanguages } from '../../rules/speech/languages.js';
import { speaker, useSpeech } from '../../state/speech/speech.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { ChoiceRow } from '../Choice.js';
import { Dialog } from '../Dialog.js';
import { FormScroll } from '../FormScroll.js';
import { Icon } from '../Icon.js';
import { SearchField } from '../SearchField.js';
import { PickerField } from '../TextField.js';

function VoiceMark({ tag }) {
  const { t } = useTranslation();
  const hasVoice = useSpeech(() => speaker.hasVoiceFor(tag));
  if (!hasVoice) return null;
  return (
    <View style={layout.row}>
      <Icon name="volume-high" size={18} tone="figure" />
      <AppText variant="figure">{t('languages.hasVoice')}</AppText>
    </View>
  );
}

export function LanguageDialog({ title, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const languages = searchLanguages(query);
  return (
    <Dialog tall title={title} onClose={onClose}>
      <SearchField
        label={t('languages.search')}
        autoFocus={hasKeyboard()}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query && languages.length > 0 && onChoose(languages[0].tag)}
      />
      <FormScroll>
        {languages.length === 0 && <AppText tone="muted">{t('languages.noMatch')}</AppText>}
        {languages.map(({ tag, name, nativeName }) => (
          <ChoiceRow
            key={tag}
            label={name}
            hint={nativeName === name ? undefined : nativeName}
            selected={tag === value}
            onPress={() => onChoose(tag)}
          >
            <VoiceMark tag={tag} />
          </ChoiceRow>
        ))}
      </FormScroll>
    </Dialog>
  );
}

export function LanguageField({ label, value, placeholder, onChange, style }) {
  const [isOpen, setOpen] = useState(false);
  const choose = (tag) => {
    setOpen(false);
    onChange(tag);
  };
  return (
    <>
      <PickerField
        label={label}
        value={value ? describeLanguage(value).name : placeholder}
        style={style}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <LanguageDialog
          title={label}
          value={value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
