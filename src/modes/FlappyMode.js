import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText.js';
import { flap, flappy } from '../rules/arcade/flappy.js';
import { useArcade } from '../state/study/useArcade.js';
import { useKeys } from '../state/ui/useKeys.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/Arcade.styles.js';
import { ArcadeLayout } from './arcade/ArcadeLayout.js';
import { FlappyScene } from './arcade/FlappyScene.js';

/** Flaps as the finger lands. A switch or a screen reader sends only the press, which flaps too. */
function Sky({ round, onFlap }) {
  const { t } = useTranslation();
  const isHovering = useStore(round, ({ wait }) => wait > 0);
  const hasFlapped = useRef(false);
  return (
    <View style={[styles.cover, layout.centre]}>
      {isHovering && (
        <AppText variant="strong" maxFontSizeMultiplier={1.3} style={styles.ready}>
          {t('games.flappy.ready')}
        </AppText>
      )}
      <Pressable
        role="button"
        aria-label={t('games.flappy.flap')}
        delayPressIn={0}
        onPressIn={() => {
          hasFlapped.current = true;
          onFlap();
        }}
        onPress={() => {
          if (!hasFlapped.current) onFlap();
          hasFlapped.current = false;
        }}
        style={[styles.cover, styles.sky]}
      />
    </View>
  );
}

export function FlappyMode(props) {
  const arcade = useArcade(flappy, props);
  const onFlap = () => arcade.act(flap);
  useKeys({ ' ': onFlap, ArrowUp: onFlap });
  return (
    <ArcadeLayout {...props} arcade={arcade} Scene={FlappyScene}>
      <Sky round={arcade.round} onFlap={onFlap} />
    </ArcadeLayout>
  );
}
