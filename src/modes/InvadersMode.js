import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/Touchable.js';
import { fire, invaders, steer } from '../rules/arcade/invaders.js';
import { useArcade } from '../state/study/useArcade.js';
import { useKeys } from '../state/ui/useKeys.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/Arcade.styles.js';
import { ArcadeLayout } from './arcade/ArcadeLayout.js';
import { InvadersScene } from './arcade/InvadersScene.js';

export function InvadersMode(props) {
  const { t } = useTranslation();
  const arcade = useArcade(invaders, props);
  const lanes = [...props.state.question.options.keys()];
  const shoot = (lane) => arcade.act(fire, lane);
  useKeys({
    ArrowLeft: () => arcade.act(steer, -1),
    ArrowRight: () => arcade.act(steer, 1),
    ArrowUp: () => shoot(),
    ' ': () => shoot(),
    ...Object.fromEntries(lanes.map((lane) => [lane + 1, () => shoot(lane)])),
  });

  return (
    <ArcadeLayout {...props} arcade={arcade} Scene={InvadersScene} onPick={shoot}>
      <View style={[styles.cover, styles.lanes]}>
        {lanes.map((lane) => (
          <Touchable
            key={lane}
            aria-label={t('games.invaders.shoot', { letter: t('games.arcade.letters')[lane] })}
            onPress={() => shoot(lane)}
            style={styles.lane}
          >
            <View style={layout.fill} />
          </Touchable>
        ))}
      </View>
    </ArcadeLayout>
  );
}
