import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { describeLanguage } from '../../rules/speech/languages.js';
import { searchKey } from '../../rules/text.js';
import { useSettings } from '../../state/ui/settings.js';
import { speaker, useSpeech } from '../../state/speech/speech.js';
import { pickVoice, sampleIn } from '../../state/speech/voices.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { ChoiceRow } from '../Choice.js';
import { Dialog } from '../Dialog.js';
import { SpeakButton } from './SpeakButton.js';
import { SearchField } from '../SearchField.js';
import { noticeMessage } from './noticeMessage.js';

const SEARCH_FROM = 8;

function VoiceRow({ tag, voice, selected, onPress }) {
  const { t } = useTranslation();
  const speechKey = `voice-${voice.id}`;
  const hasFailed = useSpeech((speech) => speech.failedKey === speechKey);
  const marks = [
    describeLanguage(voice.tag).name,
    voice.enhanced && t('speech.voices.enhanced'),
    voice.network && t('speech.voices.network'),
  ];
  return (
    <View style={layout.row}>
      <ChoiceRow
        label={voice.name}
        hint={hasFailed ? t('speech.voices.failed') : marks.filter(Boolean).join(' · ')}
        selected={selected}
        onPress={onPress}
        style={layout.fill}
      />
      <SpeakButton
        speechKey={speechKey}
        side={{ ...sampleIn(tag), voiceId: voice.id }}
        label={t('speech.voices.preview', { name: voice.name })}
      />
    </View>
  );
}

/** Lists one language's voices, the pick and then the best first, and draws only those in view. */
export function VoiceDialog({ tag, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pickedId = useSettings((settings) => settings.voices[tag]);
  const voices = useSpeech(() => speaker.voicesFor(tag));
  const isListed = useSpeech((speech) => speech.voiceStatus === 'ready');
  const picked = voices.find((voice) => voice.id === pickedId);
  const matches = useMemo(() => {
    const wanted = searchKey(query);
    const ordered = picked ? [picked, ...voices.filter((voice) => voice !== picked)] : voices;
    return wanted ? ordered.filter((voice) => searchKey(voice.name).includes(wanted)) : ordered;
  }, [voices, picked, query]);

  function choose(voiceId) {
    pickVoice(tag, voiceId);
    onClose();
  }

  function emptyMessage() {
    if (voices.length > 0) return t('speech.voices.noMatch');
    return isListed
      ? noticeMessage({ kind: 'missingVoice', lang: tag })
      : t('speech.voices.loading');
  }

  const automatic = (
    <ChoiceRow
      label={t('speech.voices.automatic')}
      hint={t('speech.voices.automaticHint')}
      selected={!picked}
      onPress={() => choose(null)}
    />
  );
  return (
    <Dialog
      tall
      title={t('speech.voices.pickerTitle', { language: describeLanguage(tag).name })}
      onClose={onClose}
    >
      {voices.length >= SEARCH_FROM && (
        <SearchField label={t('speech.voices.search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(voice) => voice.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        windowSize={5}
        ListHeaderComponent={query || voices.length === 0 ? null : automatic}
        ListEmptyComponent={<AppText tone="muted">{emptyMessage()}</AppText>}
        renderItem={({ item }) => (
          <VoiceRow
            tag={tag}
            voice={item}
            selected={item === picked}
            onPress={() => choose(item.id)}
          />
        )}
      />
    </Dialog>
  );
}
