import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpeech } from '../../state/speech/speech.js';
import { useKeys } from '../../state/ui/useKeys.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { IconButton } from '../Button.js';
import { AutoReadButton } from './AutoReadButton.js';

/** Apart from the other buttons, since what a tap draws again comes before the speech. */
function SpeakOrStop({ onPress }) {
  const { t } = useTranslation();
  const isSpeaking = useSpeech((speech) => speech.speakingKey !== null);
  return (
    <IconButton
      kind={isSpeaking ? 'primary' : 'secondary'}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t('study.speak')}
      aria-pressed={isSpeaking}
      onPress={onPress}
    />
  );
}

/** A session's speech buttons and their keys: S speaks, D slowly, O the options and R the prompt. */
export function SpeechTools({ narrator, state: { question, phase, face } }) {
  const { t } = useTranslation();
  const hasOptions = question.options?.length > 1;
  const speaksAnswer = phase !== 'asking' || face === 'answer';
  useKeys({
    s: narrator.toggle,
    d: narrator.replaySlowly,
    r: narrator.replayPrompt,
    ...(hasOptions && { o: narrator.readOptions }),
  });
  const tool = (icon, label, onPress) => (
    <IconButton kind="outline" icon={icon} label={t(label)} onPress={onPress} />
  );
  return (
    <View style={styles.tools}>
      {speaksAnswer
        ? tool('replay', 'speech.replayPrompt', narrator.replayPrompt)
        : hasOptions && tool('playlist-play', 'study.readOptions', narrator.readOptions)}
      <AutoReadButton session={narrator.session} question={question} />
      {tool('tortoise', 'study.slowReplay', narrator.replaySlowly)}
      <SpeakOrStop onPress={narrator.toggle} />
    </View>
  );
}
