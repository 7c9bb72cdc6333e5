import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, size } from '@/theme/metrics';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Off for a control that says why it is disabled, which must stay readable. */
  dimsWhenDisabled?: boolean;
}

export const PRESS = { scale: 0.97, opacity: 0.7, inMs: 70, outMs: 110 } as const;

export const touchStyles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  disabled: { opacity: DISABLED_OPACITY },
});
