import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { words } from '@/text/words';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Gives the error for a value, or nothing. */
  check?(value: string): string | undefined;
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
}

/** A text field that belongs to a form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  check,
  secret,
  ...props
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => check?.(value) },
  });
  const [revealed, setRevealed] = useState(false);
  const reveal = secret && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={revealed ? words.hide : words.show}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Field
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      secureTextEntry={secret && !revealed}
      accessory={reveal}
      submitBehavior="submit"
      {...props}
    />
  );
}
