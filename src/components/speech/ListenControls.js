import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasKeyboard } from '../../platform/keyboard';
import { useKeys } from '../../state/ui/useKeys.js';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';

export function ListenControls({ player, state: { playing } }) {
  const { t } = useTranslation();
  const playOrPause = playing ? player.pause : player.play;
  useKeys({
    ' ': playOrPause,
    ArrowLeft: player.back,
    ArrowRight: player.forward,
    r: player.toggleRepeat,
  });
  return (
    <View style={layout.tightStack}>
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
