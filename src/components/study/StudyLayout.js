import { createContext, useCallback, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { layout } from '../../styles/layout.js';
import { size } from '../../styles/theme.js';

const SMALLEST_CARD = 112;

/** Gives the controls `reveal(view)`, which scrolls as little as it takes to show one of them. */
export const RevealContext = createContext(null);

function useScrolling(turn) {
  const ref = useRef(null);
  const offset = useRef(0);
  const scrollTo = useCallback((y) => {
    if (y !== offset.current) ref.current?.scrollTo({ y, animated: false });
    offset.current = y;
  }, []);
  useLayoutEffect(() => scrollTo(0), [scrollTo, turn]);

  const reveal = useCallback(
    (view) => {
      const scroller = ref.current;
      view.measureLayout(scroller.getInnerViewRef(), (_left, top, _width, height) =>
        scroller.measureInWindow((_x, _y, _across, room) =>
          scrollTo(Math.min(top, Math.max(offset.current, top + height - room))),
        ),
      );
    },
    [scrollTo],
  );

  const onScroll = ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y);
  return { reveal, ref, onScroll, scrollEventThrottle: 16, alwaysBounceVertical: false };
}

/**
 * Card, details, then controls at the bottom, in thumb reach. On a screen that is too low for that
 * the controls stand beside the card, as do `tallControls` on any that is wider than high. What does
 * not fit scrolls, from the top on each new `turn`, and the `foot` stays in view.
 */
export function StudyLayout({ card, details, controls, foot, turn, tallControls = false }) {
  const { width, height, isShort } = useWindowShape();
  const { reveal, ...scrolling } = useScrolling(turn);
  const revealable = <RevealContext value={reveal}>{controls}</RevealContext>;

  const isSideBySide = isShort || (tallControls && width > height);
  const cardWidth = isSideBySide ? Math.min(width, size.page) / 2 : Math.min(width, size.column);
  // A 5:3 card would leave an upright phone half empty, so there it may grow to be square.
  const maxHeight = cardWidth * (width < height ? 0.92 : 0.6);
  const cardSlot = (
    <View style={[layout.fill, { minHeight: SMALLEST_CARD, maxHeight }]}>{card}</View>
  );

  if (isSideBySide) {
    return (
      <View style={styles.sideBySide}>
        <View style={styles.half}>
          {cardSlot}
          {details}
        </View>
        <View style={styles.half}>
          <ScrollView {...scrolling} style={styles.snug} contentContainerStyle={layout.tightStack}>
            {revealable}
          </ScrollView>
          {foot}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.stacked}>
      <ScrollView {...scrolling} contentContainerStyle={styles.column}>
        <View style={styles.stage}>
          {cardSlot}
          {details}
        </View>
        {revealable}
      </ScrollView>
      {foot && <View style={styles.foot}>{foot}</View>}
    </View>
  );
}
