import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { listenToKeys } from '../../platform/keyboard';

/** Shortcuts while the screen is in front, as `{ ' ': flip, ArrowLeft: …, s: … }`. */
export function useKeys(actions) {
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });
  useFocusEffect(useCallback(() => listenToKeys((key) => latest.current[key]), []));
}
