import { rangeInputStyle } from '../../styles/components/speech/Speech.styles.js';

const MOVING_KEYS = /^(Arrow|Page|Home|End)/;

/** The browser's own slider, since the community one takes no keyboard on the web. */
export function Slider({ label, range, value, valueText, onChange, onSettle }) {
  return (
    <input
      type="range"
      {...range}
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      onPointerUp={() => onSettle?.()}
      onKeyUp={({ key }) => MOVING_KEYS.test(key) && onSettle?.()}
      style={rangeInputStyle}
    />
  );
}
