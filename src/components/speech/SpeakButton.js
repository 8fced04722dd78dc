import { useSpeakToggle } from '../../state/speech/speech.js';
import { IconButton } from '../Button.js';

/** Reads one side aloud outside a session, and stops on a second tap. */
export function SpeakButton({ speechKey, side, label, kind = 'quiet' }) {
  const { speaking, toggle } = useSpeakToggle(speechKey, side);
  return (
    <IconButton
      label={label}
      icon={speaking ? 'stop' : 'volume-high'}
      kind={speaking ? 'primary' : kind}
      disabled={!side.text.trim()}
      aria-pressed={speaking}
      onPress={toggle}
    />
  );
}
