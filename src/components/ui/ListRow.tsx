import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { size, space } from '@/theme/metrics';
import { AppText, type Ink } from './AppText';
import { Column } from './Layout';
import { Touch } from './Touch';

interface Props {
  title: string;
  ink?: Ink;
  /** A small explanation under the title. */
  hint?: string | null;
  /** A machine value under the title. */
  value?: string;
  leading?: ReactNode;
  /** The row's one control or mark. Leave out `onPress` where it is a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({ title, ink, hint, value, leading, trailing, onPress, style }: Props): ReactElement {
  const Frame = onPress ? Touch : View;
  return (
    <Frame onPress={onPress} style={[styles.row, style]}>
      {leading}
      <Column grow>
        <AppText variant="row" ink={ink}>
          {title}
        </AppText>
        {!!value && (
          <AppText variant="mono" ink="secondary" selectable={!onPress}>
            {value}
          </AppText>
        )}
        {!!hint && (
          <AppText variant="small" ink="secondary">
            {hint}
          </AppText>
        )}
      </Column>
      {trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tile,
    minHeight: size.row,
    paddingHorizontal: space.card,
    paddingVertical: space.tile,
  },
});
