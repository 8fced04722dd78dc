import { Text } from 'react-native';
import { useSpeech } from '../../state/speech/speech.js';
import { styles } from '../../styles/components/study/CardFrame.styles.js';
import { AppText } from '../AppText.js';

/** A side's text in its own language and direction, with the word being spoken marked. */
export function SpokenText({ side: { text, lang }, speechKey, ...props }) {
  const word = useSpeech((speech) => (speech.speakingKey === speechKey ? speech.word : null));
  return (
    <AppText lang={lang} accessibilityLanguage={lang} dir="auto" {...props}>
      {word ? text.slice(0, word.start) : text}
      {word && <Text style={styles.spoken}>{text.slice(word.start, word.end)}</Text>}
      {word && text.slice(word.end)}
    </AppText>
  );
}
