import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Platform } from 'react-native';
import { useReducedMotion } from '../../state/ui/useReducedMotion.js';
import { styles } from '../../styles/components/study/CardFrame.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { CardFrame } from './CardFrame.js';
import { CardNote } from './CardNote.js';
import { SpokenText } from './SpokenText.js';

const FLIP_MS = 300;
const SWIPE_START = 12;
const SWIPE_DISTANCE = 90;
const useNativeDriver = Platform.OS !== 'web';

const between = (value, inputRange, outputRange) =>
  value.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });

function useSwipe(onSwipe) {
  const latest = useRef(onSwipe);
  useLayoutEffect(() => {
    latest.current = onSwipe;
  });
  const [swipe] = useState(() => {
    const offset = new Animated.Value(0);
    const settle = () => Animated.spring(offset, { toValue: 0, useNativeDriver }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > SWIPE_START && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dx }) {
        settle();
        if (Math.abs(dx) >= SWIPE_DISTANCE) latest.current(dx > 0);
      },
    });
    return { offset, panHandlers };
  });
  return swipe;
}

function Stamp({ offset, toward, icon, label, style }) {
  const opacity = between(Animated.multiply(offset, toward), [SWIPE_START, SWIPE_DISTANCE], [0, 1]);
  return (
    <Animated.View aria-hidden style={[styles.stamp, style, { opacity }]}>
      <Icon name={icon} />
      <AppText variant="strong">{label}</AppText>
    </Animated.View>
  );
}

/**
 * Give it a new `key` for each question: a new card then starts face up, and its answer does not
 * exist until it is `revealed`. A swipe before that turns the card instead of rating it.
 */
export function FlipCard({ question, face, revealed, concealed, onFlip, onRate }) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const [turn] = useState(() => new Animated.Value(0));
  const { offset, panHandlers } = useSwipe((toRight) => (revealed ? onRate(toRight) : onFlip()));

  useEffect(() => {
    if (!revealed) return;
    const toValue = face === 'answer' ? 1 : 0;
    Animated.timing(turn, { toValue, duration: isStill ? 0 : FLIP_MS, useNativeDriver }).start();
  }, [face, revealed, isStill, turn]);

  const renderFace = (name, angles) => (
    <Animated.View
      aria-hidden={name !== face}
      style={[
        styles.side,
        name !== face && styles.turnedAway,
        { transform: [{ perspective: 1200 }, { rotateY: between(turn, [0, 1], angles) }] },
      ]}
    >
      <CardFrame
        face={name}
        side={question[name]}
        concealed={concealed}
        isInView={name === face}
        onPress={onFlip}
      >
        {name === 'answer' && question.prompt.text.length <= 60 && (
          <SpokenText tone="ink" side={question.prompt} style={layout.centreText} />
        )}
        {name === 'answer' && <CardNote question={question} />}
      </CardFrame>
    </Animated.View>
  );

  const tilt = between(offset, [-300, 300], ['-8deg', '8deg']);
  return (
    <Animated.View
      {...panHandlers}
      style={[layout.fill, { transform: [{ translateX: offset }, { rotate: tilt }] }]}
    >
      {renderFace('prompt', ['0deg', '180deg'])}
      {revealed && (
        <>
          {renderFace('answer', ['-180deg', '0deg'])}
          <Stamp
            offset={offset}
            toward={1}
            icon="check-bold"
            label={t('study.swipeKnown')}
            style={styles.knewStamp}
          />
          <Stamp
            offset={offset}
            toward={-1}
            icon="close-thick"
            label={t('study.swipeMissed')}
            style={styles.missedStamp}
          />
        </>
      )}
    </Animated.View>
  );
}
