import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpeech } from '../../state/speech/speech.js';
import { useKeys } from '../../state/ui/useKeys.js';
import { layout } from '../../styles/layout.js';
import { IconButton } from '../Button.js';

/** A session's speech buttons and their keys: S speaks, D speaks slowly, O reads the options. */
export function SpeechTools({ narrator, state }) {
  const { t } = useTranslation();
  const hasOptions = state.question.options?.length > 1;
  const isSpeaking = useSpeech((speech) => speech.speakingKey !== null);
  useKeys({
    s: narrator.toggle,
    d: narrator.replaySlowly,
    ...(hasOptions && { o: narrator.readOptions }),
  });
  return (
    <View style={layout.row}>
      {hasOptions && (
        <IconButton
          kind="outline"
          icon="playlist-play"
          label={t('study.readOptions')}
          onPress={narrator.readOptions}
        />
      )}
      <IconButton
        kind="outline"
        icon="tortoise"
        label={t('study.slowReplay')}
        onPress={narrator.replaySlowly}
      />
      <IconButton
        kind={isSpeaking ? 'primary' : 'secondary'}
        icon={isSpeaking ? 'stop' : 'volume-high'}
        label={t('study.speak')}
        aria-pressed={isSpeaking}
        onPress={narrator.toggle}
      />
    </View>
  );
}
