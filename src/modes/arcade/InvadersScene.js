import { memo } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { laneX, SHIP_Y, targetPlace } from '../../rules/arcade/invaders.js';
import { colors } from '../../styles/theme.js';
import { Letter, Placed, Stars, targetColor } from './shapes.js';
import { verdictOn } from './verdictOn.js';

const BURST = 'M0-30v-8M0 30v8M-34 0h-8M34 0h8M-25-23l-6-6M25-23l6-6M-25 23l-6 6M25 23l6 6';
const DEFENCE_Y = 0.82;

const Invader = memo(function Invader({ index, color, isHit }) {
  const stroke = { stroke: color, strokeWidth: 4, strokeLinecap: 'round', fill: 'none' };
  return (
    <>
      <Path d={isHit ? BURST : 'M-10-14l-5-9M10-14l5-9M-14 14l-5 9M0 14v9M14 14l5 9'} {...stroke} />
      <Rect x={-25} y={-16} width={50} height={32} rx={14} fill={color} />
      <Letter index={index} />
    </>
  );
});

const Ship = memo(function Ship() {
  return (
    <>
      <Path d="M0-20L9 0L21 9V16H-21V9L-9 0Z" fill={colors.sky} />
      <Circle cy={3} r={4.5} fill={colors.text} />
    </>
  );
});

export function InvadersScene({ round: store, outcome, width, height }) {
  const round = useStore(store);
  const { targets, lane, shipX, shot } = round;
  const scale = Math.min(1.4, width / 320, height / 260);
  const laneWidth = width / targets.length;
  return (
    <>
      {lane !== null && (
        <Rect x={lane * laneWidth} width={laneWidth} height={height} fill={colors.panelDeep} />
      )}
      <Stars width={width} height={height} />
      <Line
        x2={width}
        y1={DEFENCE_Y * height}
        y2={DEFENCE_Y * height}
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="8 8"
      />
      {shot && (
        <Placed x={laneX(round, shot.lane) * width} y={shot.y * height} scale={scale}>
          <Rect x={-2.5} y={-12} width={5} height={20} rx={2.5} fill={colors.text} />
        </Placed>
      )}
      {targets.map((_, index) => {
        const { x, y } = targetPlace(round, index);
        const color = targetColor(verdictOn(index, outcome), outcome);
        return (
          <Placed key={index} testID="target" x={x * width} y={y * height} scale={scale}>
            <Invader index={index} color={color} isHit={outcome?.chosen === index} />
          </Placed>
        );
      })}
      <Placed testID="ship" x={shipX * width} y={SHIP_Y * height} scale={scale}>
        <Ship />
      </Placed>
    </>
  );
}
