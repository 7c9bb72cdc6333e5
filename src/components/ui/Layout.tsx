import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Side by side, centred across. With `wrap`, what does not fit goes to the next line. */
export function Row({
  gap = space.sm,
  grow,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactElement {
  return <View {...props} style={[styles.row, wrap && styles.wrap, grow && styles.grow, { gap }, style]} />;
}

export function Column({ gap = 0, grow, style, ...props }: Props): ReactElement {
  return <View {...props} style={[grow && styles.grow, { gap }, style]} />;
}

export const layout = StyleSheet.create({
  /** One of several equal shares of a wrapping row. */
  share: { flexGrow: 1, flexBasis: 'auto', minWidth: '40%' },
  fill: { flex: 1 },
  start: { alignSelf: 'flex-start' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
