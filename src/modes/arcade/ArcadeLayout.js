import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CardDetails } from '../../components/study/CardDetails.js';
import { CardFrame } from '../../components/study/CardFrame.js';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/modes/Arcade.styles.js';
import { MissNote } from '../MissNote.js';
import { AnswerKey, needsFourRows } from './AnswerKey.js';
import { ArcadeFooter } from './ArcadeFooter.js';

const CARD_HEIGHTS = [
  [14, 92],
  [40, 116],
  [Infinity, 164],
];
const LONGEST_BRIEF_OPTION = 120;
const MEDIA_SHARE = 0.12;
// Of the screen's height: the most that a prompt's text is given, and the least that the field keeps.
const USUAL_SHARES = { text: 0.19, field: 0.28 };
const SHARES_BESIDE_LONG_OPTIONS = { text: 0.15, field: 0.22 };

function cardHeightFor({ text, media }, screenHeight, textShare) {
  const [, height] = CARD_HEIGHTS.find(([length]) => text.length <= length);
  return Math.min(height, textShare * screenHeight) + (media ? MEDIA_SHARE * screenHeight : 0);
}

function Field({ state, arcade, Scene, style, children }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  return (
    <View style={[styles.field, style]}>
      <View
        testID="field"
        aria-hidden
        style={styles.cover}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        {size?.height > 0 && (
          <Svg width={size.width} height={size.height}>
            <Scene
              round={arcade.round}
              outcome={state.outcome}
              width={size.width}
              height={size.height}
            />
          </Svg>
        )}
      </View>
      {arcade.isRunning && children}
      {arcade.miss && (
        <View style={[styles.cover, styles.overlay]}>
          <MissNote
            state={state}
            style={[styles.miss, state.mode === 'flappy' && styles.clearOfWall]}
          />
        </View>
      )}
      {arcade.isHeld && (
        <View style={[styles.cover, styles.overlay, styles.scrim]}>
          <AppText variant="heading">{t('games.arcade.paused')}</AppText>
          <Button icon="play" label={t('games.arcade.resume')} onPress={arcade.togglePause} />
        </View>
      )}
    </View>
  );
}

/**
 * The reading above the field, or beside it on a screen that is wider than high. The options get
 * their room first; what is left over scrolls, and the field never does. `Scene` draws the round;
 * the children lie over it and take touches.
 */
export function ArcadeLayout({ session, state, narrator, arcade, Scene, onPick, children }) {
  const { width, height, isShort } = useWindowShape();
  const isBeside = width > height;
  const { prompt, options } = state.question;
  const isBrief = options.every(({ text }) => text.length <= LONGEST_BRIEF_OPTION);
  const isLong = needsFourRows(state.question);
  const shares = isLong ? SHARES_BESIDE_LONG_OPTIONS : USUAL_SHARES;
  const details = <CardDetails state={state} narrator={narrator} />;
  const hasDetailsOverField = isShort && isLong;
  return (
    <View
      style={[
        styles.page,
        isBeside ? styles.beside : styles.above,
        isBeside && isBrief && styles.low,
      ]}
    >
      <View style={isBeside ? layout.fill : layout.shrink}>
        <ScrollView
          key={state.turn}
          alwaysBounceVertical={false}
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={[layout.grow, layout.tightStack]}
        >
          <View style={[layout.grow, { minHeight: cardHeightFor(prompt, height, shares.text) }]}>
            <CardFrame side={prompt} />
          </View>
          <AnswerKey state={state} onPick={onPick} />
          {!hasDetailsOverField && details}
        </ScrollView>
      </View>
      <View style={[layout.tightStack, isBeside ? layout.fill : layout.grow]}>
        {hasDetailsOverField && details}
        <Field
          state={state}
          arcade={arcade}
          Scene={Scene}
          style={{ minHeight: height * shares.field }}
        >
          {children}
        </Field>
        <ArcadeFooter session={session} state={state} arcade={arcade} />
      </View>
    </View>
  );
}
