import { useRef } from 'react';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 30;

let last = { control: null, x: 0, y: 0, time: 0 };

function isSecondTap({ pointerType, detail, pageX, pageY }) {
  // A mouse counts its own clicks, at the speed that its user has set.
  if (pointerType === 'mouse') return detail > 1;
  const isNear = Math.hypot(pageX - last.x, pageY - last.y) < DOUBLE_TAP_POINTS;
  return isNear && Date.now() - last.time < DOUBLE_TAP_MS;
}

/**
 * Drops the second half of a double tap when the first put another control under the finger, and
 * with `once` on the same control too. Keys and screen readers tap at no place, and always pass.
 */
export function useTapGuard(onPress, { once = false } = {}) {
  const control = useRef(null);
  return (event) => {
    const tap = event?.nativeEvent;
    if (tap?.pageX > 0 && tap.detail !== 0) {
      const isStray = isSecondTap(tap) && (once || last.control !== control);
      last = {
        control: isStray ? last.control : control,
        x: tap.pageX,
        y: tap.pageY,
        time: Date.now(),
      };
      if (isStray) return;
    }
    onPress?.();
  };
}
