import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { typography } from '@/theme/typography';
import { AppText } from './AppText';
import { Column, layout, Row } from './Layout';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Beside the label, such as a counter. */
  aside?: string;
  error?: string;
  /** Inside the box, at its end. */
  accessory?: ReactNode;
}

export function Field({ label, aside, error, accessory, onBlur, ...input }: FieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? palette.red.fill : focused ? palette.primary : palette.neutral.fill;
  return (
    <Column gap={space.xs}>
      <Row>
        <AppText variant="row" style={layout.fill} aria-hidden>
          {label}
        </AppText>
        {aside && (
          <AppText variant="mono" ink={error ? 'red' : 'secondary'}>
            {aside}
          </AppText>
        )}
      </Row>
      <View style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
        <TextInput
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={palette.faint}
          {...input}
          aria-label={label}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[typography.input, styles.input, { color: palette.text }]}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="small" ink="red" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.row,
    paddingHorizontal: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
