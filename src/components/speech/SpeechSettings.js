import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPEECH_RATES } from '../../speech/speaker.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { speaker } from '../../state/speech/speech.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Segments, SwitchRow } from '../Choice.js';
import { Panel } from '../Panel.js';
import { SpeakButton } from './SpeakButton.js';
import { SliderField } from './SliderField.js';
import { VoiceSettings } from './VoiceSettings.js';

const AUTO_READ = ['off', 'prompt', 'both'];
const SAMPLE_KEY = 'rate-sample';

const setting = (name) => (value) => changeSettings({ [name]: value });

export function SpeechSettings() {
  const { t, i18n } = useTranslation();
  const { speechRate, autoRead, readOptions, readNotes } = useSettings();
  const sample = { text: t('speech.sample'), lang: i18n.language };
  return (
    <>
      <Panel title={t('speech.title')}>
        <SliderField
          label={t('speech.rate')}
          range={SPEECH_RATES}
          value={speechRate}
          valueText={t('speech.rateValue', { value: speechRate.toFixed(1) })}
          onChange={setting('speechRate')}
          onSettle={() => speaker.speak({ ...sample, key: SAMPLE_KEY, automatic: true })}
        >
          <SpeakButton
            speechKey={SAMPLE_KEY}
            side={sample}
            label={t('speech.playSample')}
            kind="secondary"
          />
        </SliderField>
        <View style={layout.tightStack}>
          <AppText aria-hidden>{t('speech.autoRead.label')}</AppText>
          <Segments
            label={t('speech.autoRead.label')}
            options={AUTO_READ.map((value) => ({ value, label: t(`speech.autoRead.${value}`) }))}
            value={autoRead}
            onChange={setting('autoRead')}
          />
          <AppText variant="caption">{t('speech.autoRead.hint')}</AppText>
        </View>
        <SwitchRow
          label={t('speech.readOptions')}
          hint={t('speech.readOptionsHint')}
          value={readOptions}
          onChange={setting('readOptions')}
        />
        <SwitchRow
          label={t('speech.readNotes')}
          hint={t('speech.readNotesHint')}
          value={readNotes}
          onChange={setting('readNotes')}
        />
      </Panel>
      <VoiceSettings />
    </>
  );
}
