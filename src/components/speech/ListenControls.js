import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasKeyboard } from '../../platform/keyboard';
import { THINKING_SECONDS } from '../../session/listenPlayer.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { useKeys } from '../../state/ui/useKeys.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { SwitchChip } from '../Choice.js';
import { Panel } from '../Panel.js';
import { SliderField } from './SliderField.js';

export function ListenControls({ player, state: { playing, repeating } }) {
  const { t } = useTranslation();
  const seconds = useSettings((settings) => settings.listenPauseSeconds);
  const playOrPause = playing ? player.pause : player.play;
  useKeys({
    ' ': playOrPause,
    ArrowLeft: player.back,
    ArrowRight: player.forward,
    r: player.toggleRepeat,
  });
  return (
    <View style={styles.playerControls}>
      <Panel>
        <SliderField
          label={t('listen.thinkingTime')}
          range={THINKING_SECONDS}
          value={seconds}
          valueText={t('listen.seconds', { value: seconds })}
          onChange={(listenPauseSeconds) => changeSettings({ listenPauseSeconds })}
        />
        <SwitchChip
          icon="repeat-once"
          label={t('listen.repeat')}
          value={repeating}
          onChange={player.toggleRepeat}
        />
      </Panel>
      <View style={styles.transport}>
        <IconButton
          kind="outline"
          icon="skip-previous"
          label={t('listen.back')}
          onPress={player.back}
          style={styles.skip}
        />
        <IconButton
          kind="primary"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'listen.pause' : 'listen.play')}
          onPress={playOrPause}
          style={styles.play}
        />
        <IconButton
          kind="outline"
          icon="skip-next"
          label={t('listen.forward')}
          onPress={player.forward}
          style={styles.skip}
        />
      </View>
      {hasKeyboard() && (
        <AppText variant="caption" style={layout.centreText}>
          {t('listen.keys')}
        </AppText>
      )}
    </View>
  );
}
