import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInk, type Ink } from './AppText';

interface Props {
  glyph: LucideIcon;
  ink?: Ink;
  size?: number;
}

/** Always beside words, or inside a labelled control, so screen readers pass over it. */
export function Icon({ glyph: Glyph, ink = 'text', size = 18 }: Props): ReactElement {
  const color = useInk(ink);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
}
