import { StyleSheet, type TextStyle } from 'react-native';
import { MONO, SANS, textSize, useTextScale } from './fonts';

function face(fontFamily: string, points: number, fontWeight: '400' | '700'): TextStyle {
  return {
    fontFamily,
    fontWeight,
    fontSize: textSize(points),
    lineHeight: textSize(Math.round(points * 1.35)),
  };
}

export const typography = StyleSheet.create({
  heading: face(SANS, 26, '700'),
  title: face(SANS, 22, '700'),
  tile: face(SANS, 19, '700'),
  dialog: face(SANS, 18, '700'),
  input: face(SANS, 16, '400'),
  card: face(SANS, 15, '700'),
  body: face(SANS, 15, '400'),
  row: face(SANS, 14, '700'),
  small: face(SANS, 13, '400'),
  label: face(SANS, 12, '700'),
  mono: face(MONO, 13, '400'),
  figure: face(MONO, 18, '700'),
});

export type TextVariant = keyof typeof typography;

/** With text this large, rows of controls are stacked and nothing is pinned. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
