import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { cardFontSize } from '../../rules/study/cardFontSize.js';
import { useTapGuard } from '../../state/ui/useTapGuard.js';
import { styles } from '../../styles/components/study/CardFrame.styles.js';
import { layout } from '../../styles/layout.js';
import { colors, space } from '../../styles/theme.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { MediaView } from '../media/MediaView.js';
import { SpokenText } from './SpokenText.js';

const USUAL_PHONE_WIDTH = 390;
const LARGEST_SCALE = 1.35;
const SHORT_TEXT = 40;
const SHORT_TEXT_GROWTH = 1.4;

/** The props that size a side's text. Short text is large already, so the system enlarges it less. */
function textSize(side, { width, height, fontScale }, cardWidth) {
  const maxFontSizeMultiplier = side.text.length > SHORT_TEXT ? undefined : SHORT_TEXT_GROWTH;
  const growth = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  const fontSize = cardFontSize(side, {
    scale: Math.min(Math.min(width, height) / USUAL_PHONE_WIDTH, LARGEST_SCALE),
    room: (cardWidth - 2 * space.md) / growth,
  });
  const style = [styles.text, { fontSize, lineHeight: Math.round(fontSize * 1.3) }];
  return { maxFontSizeMultiplier, style };
}

/** The three rising steps of the app's icon. */
const Watermark = memo(function Watermark() {
  return (
    <View style={styles.watermark} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 36 28" preserveAspectRatio="xMaxYMax meet">
        {[8, 16, 24].map((height, step) => (
          <Rect
            key={step}
            x={step * 11 + 2}
            y={28 - height}
            width={9}
            height={height + 4}
            rx={2.5}
            fill={colors.ground}
            opacity={0.06}
          />
        ))}
      </Svg>
    </View>
  );
});

/**
 * The card of every mode: the white `prompt` face or the gold `answer` face. Text too long for it
 * scrolls. An image or video takes the room that the text leaves, and stays when `concealed` hides
 * the text, for By ear. Children stand below the text.
 */
export const CardFrame = memo(function CardFrame({
  face = 'prompt',
  side,
  concealed = false,
  ...props
}) {
  const { isInView, onPress, children } = props;
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  // Until it is laid out, the width that it has on an upright phone.
  const [width, setWidth] = useState(Math.min(screen.width, screen.height) - 2 * space.md);
  const press = useTapGuard(onPress, { once: true });
  return (
    <View
      style={[styles.card, styles[face]]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {!side.media && <Watermark />}
      <ScrollView
        alwaysBounceVertical={false}
        nestedScrollEnabled
        contentContainerStyle={layout.grow}
      >
        {/* A button beside the card does the same, so this stays plain text to screen readers. */}
        <Pressable accessible={false} tabIndex={-1} onPress={press} style={styles.content}>
          {side.media && <MediaView media={side.media} isInView={isInView} style={styles.media} />}
          {concealed ? (
            <View style={side.media ? layout.row : [layout.centre, layout.tightStack]}>
              <Icon name="ear-hearing" size={side.media ? 24 : 56} tone="ground" />
              <AppText variant="strong" tone="ink">
                {t('study.listen')}
              </AppText>
            </View>
          ) : (
            <SpokenText
              testID={face}
              side={side}
              speechKey={face}
              {...textSize(side, screen, width)}
            />
          )}
          {children}
        </Pressable>
      </ScrollView>
    </View>
  );
});
