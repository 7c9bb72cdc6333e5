import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** A CSS animation, which costs the page's own thread nothing. */
export function Pulse({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.45 } }],
    animationDuration: '2s',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
