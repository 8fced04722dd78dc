import { ScrollView, View } from 'react-native';
import { useWindowShape } from '../../state/useWindowShape.js';
import { styles } from '../../styles/components/StudyLayout.styles.js';
import { layout } from '../../styles/layout.js';
import { size } from '../../styles/theme.js';

const SMALLEST_CARD = 140;

/**
 * Card, details, then controls at the bottom, in thumb reach. On a screen that is too low for that
 * the controls stand beside the card, as do `tallControls` on any that is wider than high.
 */
export function StudyLayout({ card, details, controls, tallControls = false }) {
  const { width, height, isShort } = useWindowShape();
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
        <View style={[styles.half, styles.halfContent]}>
          {cardSlot}
          {details}
        </View>
        <ScrollView style={styles.half} contentContainerStyle={styles.halfContent}>
          {controls}
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stacked}>
      <View style={styles.stage}>
        {cardSlot}
        {details}
      </View>
      {controls}
    </ScrollView>
  );
}
