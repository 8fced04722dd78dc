import { memo } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { gapAhead, middleOf } from '../../rules/arcade/flappy.js';
import { colors } from '../../styles/theme.js';
import { Letter, Placed, Stars, targetColor } from './shapes.js';
import { verdictOn } from './verdictOn.js';

const BIRD_X = 0.16;
const BIRD_RADIUS = 14;
const WALL_WIDTH = 48;
const TURN_PER_SPEED = 1.4;

const Bird = memo(function Bird({ isRising }) {
  return (
    <>
      <Path d="M11-4L21 1L11 6Z" fill={colors.gold} />
      <Circle r={BIRD_RADIUS} fill={colors.text} />
      <Ellipse cx={-7} cy={isRising ? 5 : 0} rx={9} ry={5.5} fill={colors.sky} />
      <Circle cx={6} cy={-4} r={2.4} fill={colors.ink} />
    </>
  );
});

const Wall = memo(function Wall({ gaps, outcome, height, scale }) {
  const width = WALL_WIDTH * scale;
  // The outer bars run past the field, which hides their round ends.
  const tops = [-0.1, ...gaps.map((gap) => gap.bottom)];
  const bottoms = [...gaps.map((gap) => gap.top), 1.1];
  return (
    <>
      {tops.map((top, index) => (
        <Rect
          key={index}
          y={top * height}
          width={width}
          height={(bottoms[index] - top) * height}
          rx={5}
          fill={colors.sky}
        />
      ))}
      {gaps.map((gap, index) => (
        <Placed key={index} testID="target" x={width / 2} y={middleOf(gap) * height} scale={scale}>
          <Circle r={18} fill={targetColor(verdictOn(index, outcome), outcome)} />
          <Letter index={index} />
        </Placed>
      ))}
    </>
  );
});

export function FlappyScene({ round: store, outcome, width, height }) {
  const round = useStore(store);
  const { gaps, y, fallSpeed, approach, passage, wait, timeToRead } = round;
  const scale = Math.min(1.3, height / 310);
  const birdX = BIRD_X * width;
  const far = width - (WALL_WIDTH + 12) * scale;
  const near = birdX + BIRD_RADIUS * scale;
  const through = (WALL_WIDTH + 2 * BIRD_RADIUS) * scale;
  const ahead = gaps[gapAhead(round)];
  return (
    <>
      {ahead && (
        <Rect
          y={ahead.top * height}
          width={width}
          height={(ahead.bottom - ahead.top) * height}
          fill={colors.panelDeep}
        />
      )}
      <Stars width={width} height={height} />
      <Placed x={far + (near - far) * approach} y={0}>
        <Wall gaps={gaps} outcome={outcome} height={height} scale={scale} />
      </Placed>
      <Placed
        testID="bird"
        x={birdX + through * passage}
        y={y * height}
        scale={scale}
        turn={fallSpeed * TURN_PER_SPEED}
      >
        <Bird isRising={fallSpeed < 0} />
      </Placed>
      {wait > 0 && <Rect width={(width * wait) / timeToRead} height={5} fill={colors.gold} />}
    </>
  );
}
