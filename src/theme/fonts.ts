import { Platform, useWindowDimensions } from 'react-native';

/** Both systems fall back to their own fonts for scripts that Pretendard lacks. */
export const SANS = 'Pretendard';
export const MONO = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

/** The phone scales text by the user's setting itself. */
export function textSize(points: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
