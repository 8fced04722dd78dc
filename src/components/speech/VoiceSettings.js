import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeLanguage } from '../../rules/speech/languages.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { speaker, useSpeech } from '../../state/speech/speech.js';
import { sampleIn, useHasNetworkVoices, useVoiceLanguages } from '../../state/speech/voices.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { SwitchRow } from '../Choice.js';
import { LanguageDialog } from './LanguageField.js';
import { Panel } from '../Panel.js';
import { SpeakButton } from './SpeakButton.js';
import { PickerField } from '../TextField.js';
import { noticeMessage } from './noticeMessage.js';
import { VoiceDialog } from './VoiceDialog.js';

function LanguageVoice({ tag, onOpen }) {
  const { t } = useTranslation();
  const pickedId = useSettings((settings) => settings.voices[tag]);
  const voice = useSpeech(() => speaker.voiceFor(tag));
  const isLoading = useSpeech(({ voiceStatus }) => ['unasked', 'loading'].includes(voiceStatus));
  const label = t('speech.voices.pickerTitle', { language: describeLanguage(tag).name });

  function voiceName() {
    if (!voice && isLoading) return t('speech.voices.loading');
    if (!voice) return t(`speech.voices.lack.${speaker.lackOf(tag)}`);
    return voice.id === pickedId
      ? voice.name
      : t('speech.voices.automaticAs', { name: voice.name });
  }

  return (
    <View style={styles.voiceRow}>
      <PickerField label={label} value={voiceName()} onPress={onOpen} style={layout.fill} />
      <SpeakButton
        speechKey={`voice-of-${tag}`}
        side={sampleIn(tag)}
        label={t('speech.voices.preview', { name: label })}
        kind="outline"
      />
    </View>
  );
}

export function VoiceSettings() {
  const { t } = useTranslation();
  const [added, setAdded] = useState([]);
  const tags = [...new Set([...useVoiceLanguages(), ...added])];
  const hasNoEngine = useSpeech((speech) => speech.voiceStatus === 'empty');
  const hasNetworkVoices = useHasNetworkVoices();
  const isNetworkAllowed = useSettings((settings) => settings.networkVoices);
  // Null, or the open dialog: `{}` to add a language, or `{ tag }` to choose its voice.
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  if (hasNoEngine) {
    return (
      <Panel title={t('speech.voices.title')}>
        <AppText tone="muted">{noticeMessage({ kind: 'noEngine' })}</AppText>
      </Panel>
    );
  }
  return (
    <Panel title={t('speech.voices.title')}>
      {tags.map((tag) => (
        <LanguageVoice key={tag} tag={tag} onOpen={() => setDialog({ tag })} />
      ))}
      <Button
        kind="quiet"
        icon="plus"
        label={t('speech.voices.another')}
        onPress={() => setDialog({})}
      />
      {hasNetworkVoices && (
        <SwitchRow
          label={t('speech.online.label')}
          hint={t('speech.online.hint')}
          value={isNetworkAllowed === true}
          onChange={(networkVoices) => changeSettings({ networkVoices })}
        />
      )}
      {dialog?.tag && <VoiceDialog tag={dialog.tag} onClose={close} />}
      {dialog && !dialog.tag && (
        <LanguageDialog
          title={t('speech.voices.another')}
          onChoose={(tag) => {
            setAdded([...added, tag]);
            close();
          }}
          onClose={close}
        />
      )}
    </Panel>
  );
}
