import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette, type Palette } from '@/theme/palette';
import { AppText, type Ink } from './AppText';
import { Icon } from './Icon';
import { Touch } from './Touch';
import type { TouchProps } from './touch-style';

type Look = 'main' | 'outline' | 'quiet' | 'warning' | 'danger';

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** `warning` opens a confirm; `danger` is the confirm's own button. */
  look?: Look;
}

function colorsOf(look: Look, palette: Palette): { ink: Ink; backgroundColor: string; borderColor: string } {
  switch (look) {
    case 'main':
      return { ink: 'text', backgroundColor: palette.mainWash, borderColor: palette.blue.border };
    case 'outline':
      return { ink: 'blue', backgroundColor: palette.glass, borderColor: palette.outline };
    case 'quiet':
      return { ink: 'blue', backgroundColor: 'transparent', borderColor: 'transparent' };
    case 'warning':
      return { ink: 'red', backgroundColor: palette.glass, borderColor: palette.red.border };
    case 'danger':
      return { ink: 'onSolid', backgroundColor: palette.danger, borderColor: palette.danger };
  }
}

export function Button({ label, icon, look = 'outline', style, ...props }: Props): ReactElement {
  const { ink, ...colors } = colorsOf(look, usePalette());
  return (
    <Touch {...props} style={[styles.button, look === 'main' && styles.main, colors, style]}>
      {icon && <Icon glyph={icon} ink={look === 'main' ? 'blue' : ink} />}
      <AppText variant={look === 'main' ? 'card' : 'row'} ink={ink} centered>
        {label}
      </AppText>
    </Touch>
  );
}

export function IconButton({
  icon,
  label,
  style,
  ...props
}: Omit<Props, 'look'> & { icon: LucideIcon }): ReactElement {
  return (
    <Touch {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} size={20} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  main: { minHeight: 48 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
