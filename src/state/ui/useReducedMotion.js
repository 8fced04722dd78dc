import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for less motion. */
export const useReducedMotion = create(() => false);

const update = (isReduced) => useReducedMotion.setState(isReduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);
