import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { AppText } from './AppText';
import { Touch } from './Touch';
import type { TouchProps } from './touch-style';

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  checked: boolean;
  role: 'radio' | 'checkbox';
}

export function Chip({ label, checked, style, ...props }: Props): ReactElement {
  const { wash, border } = usePalette()[checked ? 'blue' : 'neutral'];
  return (
    <Touch
      {...props}
      aria-checked={checked}
      style={[styles.chip, { backgroundColor: wash, borderColor: border }, style]}
    >
      <AppText variant="row" ink={checked ? 'blue' : 'secondary'} centered>
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderRadius: radius.md },
});
