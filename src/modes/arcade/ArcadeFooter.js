import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Verdict } from '../../components/study/Verdict.js';
import { hasKeyboard } from '../../platform/keyboard';
import { MODES } from '../../rules/study/modes.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/modes/Arcade.styles.js';

function Lives({ state: { mode, lives } }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('games.arcade.lives', { count: lives })}
      style={styles.lives}
    >
      {Array.from({ length: MODES[mode].lives }, (_, index) =>
        index < lives ? (
          <Icon key={index} name="heart" tone="wrong" />
        ) : (
          <Icon key={index} name="heart-outline" tone="fieldBorder" />
        ),
      )}
    </View>
  );
}

/** Lives, how to play or the verdict, and Pause. */
export function ArcadeFooter({ session, state, arcade }) {
  const { t } = useTranslation();
  const { mode, outcome } = state;
  return (
    <View style={layout.row}>
      <Lives state={state} />
      <View style={layout.fill}>
        <Verdict
          outcome={outcome?.correct ? outcome : arcade.miss}
          // Space also flaps and shoots, so it must not cut a right answer short.
          onContinue={() => arcade.miss && session.next()}
        >
          <AppText variant="caption" maxFontSizeMultiplier={1.3} style={layout.centreText}>
            {t(`games.${mode}.${hasKeyboard() ? 'keys' : 'touch'}`)}
          </AppText>
        </Verdict>
      </View>
      <IconButton
        kind={arcade.isHeld ? 'primary' : 'outline'}
        icon="pause"
        label={t('games.arcade.pause')}
        aria-pressed={arcade.isHeld}
        disabled={Boolean(outcome)}
        onPress={arcade.togglePause}
      />
    </View>
  );
}
