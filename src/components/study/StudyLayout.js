import { useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { layout } from '../../styles/layout.js';
import { size } from '../../styles/theme.js';

const SMALLEST_CARD = 112;

/**
 * Card, details, then controls at the bottom, in thumb reach. On a screen that is too low for that
 * the controls stand beside the card, as do `tallControls` on any that is wider than high. What does
 * not fit scrolls, from the top on each new `turn`, and the `foot` stays in view.
 */
export function StudyLayout({ card, details, controls, foot, turn, tallControls = false }) {
  const { width, height, isShort } = useWindowShape();
  const scroller = useRef(null);
  const hasScrolled = useRef(false);
  useLayoutEffect(() => {
    if (hasScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [turn]);
  const scrolling = {
    ref: scroller,
    alwaysBounceVertical: false,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0),
  };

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
            {controls}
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
        {controls}
      </ScrollView>
      {foot && <View style={styles.foot}>{foot}</View>}
    </View>
  );
}
