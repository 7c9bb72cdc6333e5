import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconWell } from './Card';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconWell icon={icon} large />
      <AppText variant="dialog" centered style={styles.text}>
        {title}
      </AppText>
      {hint && (
        <AppText ink="secondary" centered style={styles.text}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: space.page },
  text: { maxWidth: '100%', flexShrink: 0 },
});
