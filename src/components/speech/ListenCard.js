import { playsInPocket } from '../../state/speech/listen.js';
import { layout } from '../../styles/layout.js';
import { CardFrame } from '../study/CardFrame.js';
import { CardNote } from '../study/CardNote.js';
import { SpokenText } from '../study/SpokenText.js';

// On iOS a video's player changes the audio session, even at rest, which ends the lock screen's controls.
const shown = (side) =>
  playsInPocket && side.media?.type === 'video' ? { ...side, media: null } : side;

/** The prompt, and both sides once the answer is read. */
export function ListenCard({ state: { question, position, step }, onPress }) {
  const face = step === 'answer' ? 'answer' : 'prompt';
  return (
    <CardFrame
      key={`${position}-${face}`}
      face={face}
      side={shown(question[face])}
      onPress={onPress}
    >
      {face === 'answer' && (
        <SpokenText
          testID="prompt"
          variant={question.prompt.text.length > 40 ? 'body' : 'heading'}
          tone="ink"
          side={question.prompt}
          speechKey="prompt"
          style={layout.centreText}
        />
      )}
      {face === 'answer' && <CardNote question={question} />}
    </CardFrame>
  );
}
