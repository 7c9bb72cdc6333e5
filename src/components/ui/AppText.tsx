import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette, type Tone } from '@/theme/palette';
import { typography, type TextVariant } from '@/theme/typography';

export type Ink = Tone | 'text' | 'secondary' | 'faint' | 'onSolid';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function useInk(ink: Ink): string {
  const color = usePalette()[ink];
  return typeof color === 'string' ? color : color.text;
}

export function AppText({ variant = 'body', ink = 'text', centered, style, ...props }: Props): ReactElement {
  const color = useInk(ink);
  return (
    <Text
      {...props}
      style={[styles.text, typography[variant], centered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Left, so that a right-to-left name does not jump to the far side of its row.
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
