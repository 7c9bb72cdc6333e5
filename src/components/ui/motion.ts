import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const follow = (reduced: boolean): void => useReducedMotion.setState(reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
