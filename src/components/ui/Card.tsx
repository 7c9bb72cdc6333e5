import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { usePalette, type Tone } from '@/theme/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { card, outline } = usePalette();
  return <View {...props} style={[styles.card, { backgroundColor: card, borderColor: outline }, style]} />;
}

/** A card of rows with a faint line between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const { divider } = usePalette();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: divider }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function IconWell({
  icon,
  tone = 'neutral',
  large,
}: {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone === 'neutral' ? palette.inset : palette[tone].wash;
  return (
    <View style={[styles.well, large && styles.medallion, { backgroundColor }]}>
      <Icon glyph={icon} ink={tone === 'neutral' ? 'blue' : tone} size={large ? 28 : 18} />
    </View>
  );
}

interface TitledCardProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function TitledCard({ icon, title, hint, children }: TitledCardProps): ReactElement {
  return (
    <Card>
      <Row gap={space.tile}>
        <IconWell icon={icon} />
        <Column grow>
          <AppText variant="card">{title}</AppText>
          {hint && (
            <AppText variant="small" ink="secondary">
              {hint}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, padding: space.card, gap: space.tile },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: space.card },
  well: { width: 34, height: 34, borderRadius: radius.sm, alignItems: 'center', justifyContent: 'center' },
  medallion: { width: 60, height: 60, borderRadius: 30 },
});
