import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LIGHT, usePalette, type Tone } from '@/theme/palette';
import { AppText } from './AppText';
import { Row } from './Layout';
import { useReducedMotion } from './motion';
import { Pulse } from './Pulse';

/** It pulses only for what is live. Words always stand beside it. */
export function Dot({ tone, live, size = 12 }: { tone: Tone; live?: boolean; size?: number }): ReactElement {
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: usePalette()[tone].fill,
  };
  const reducedMotion = useReducedMotion();
  return live && !reducedMotion ? <Pulse style={style} /> : <View style={style} />;
}

export function CountBadge({ count, urgent }: { count: number; urgent: boolean }): ReactElement {
  const { danger, amber, onSolid } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: urgent ? danger : amber.fill }]}>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={{ color: urgent ? onSolid : LIGHT.text }}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

export function ProgressBar({
  percent,
  tone,
  label,
}: {
  percent: number;
  tone: Tone;
  label: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.inset }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette[tone].fill }]} />
    </View>
  );
}

export function Working({ label }: { label: string }): ReactElement {
  const { blue } = usePalette();
  return (
    <Row aria-live="polite">
      <ActivityIndicator color={blue.text} aria-hidden />
      <AppText variant="small" ink="secondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: 99, alignItems: 'center' },
  track: { height: 6, borderRadius: 3 },
});
