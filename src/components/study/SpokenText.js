import { Text } from 'react-native';
import { splitAtReadings } from '../../rules/speech/readings.js';
import { useSpeech } from '../../state/speech/speech.js';
import { styles } from '../../styles/components/study/CardFrame.styles.js';
import { AppText } from '../AppText.js';
import { RubyText } from './RubyText';

/**
 * A side's text in its own language and direction, with any readings above their characters and
 * the word being spoken marked.
 */
export function SpokenText({ side: { text, lang }, speechKey, ...props }) {
  const word = useSpeech((speech) => (speech.speakingKey === speechKey ? speech.word : null));
  const parts = splitAtReadings(text);

  function mark({ start, end, word: shown, reading }) {
    if (!word || word.end <= start || word.start >= end) return shown;
    const from = reading ? 0 : Math.max(0, word.start - start);
    const to = reading ? shown.length : word.end - start;
    return (
      <>
        {shown.slice(0, from)}
        <Text style={styles.spoken}>{shown.slice(from, to)}</Text>
        {shown.slice(to)}
      </>
    );
  }

  const inLanguage = { lang, accessibilityLanguage: lang, ...props };
  if (parts.some(({ reading }) => reading))
    return <RubyText parts={parts} mark={mark} {...inLanguage} />;
  return (
    <AppText dir="auto" {...inLanguage}>
      {mark({ start: 0, end: text.length, word: text })}
    </AppText>
  );
}
