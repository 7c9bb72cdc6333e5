import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Dot } from '@/components/ui/Marks';
import { Touch } from '@/components/ui/Touch';
import { standingProblemOf } from '@/lib/messages/standing-problem';
import { useHouseholdState } from '@/store/household';
import { useRobot, useRobotName, useSession } from '@/store/robot';
import { homeText } from '@/text/home';
import { linkLook } from '@/text/link';
import { namingText } from '@/text/naming';
import { radius, size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { useNarrowScreen } from '@/theme/screen';
import { useLargeText } from '@/theme/typography';
import { Battery } from './Battery';

export function HomeHeader({ onOpenSheet }: { onOpenSheet(): void }): ReactElement {
  const { glass, outline } = usePalette();
  const largeText = useLargeText();
  const isNarrow = useNarrowScreen();
  const { id } = useSession().slot;
  const name = useRobotName();
  const link = useRobot((robot) => robot.link);
  const hasOthers = useHouseholdState(({ robots }) => robots.size > 1);
  const otherNeedsHelp = useHouseholdState(({ robots }) =>
    [...robots.values()].some((robot) => robot.profile.id !== id && standingProblemOf(robot)),
  );
  const { label, tone } = linkLook(link);
  return (
    <Row wrap={largeText} style={styles.header}>
      <Column grow={!largeText} style={largeText && styles.fullWidth}>
        <Touch
          aria-label={hasOthers ? namingText.switchFrom(name, otherNeedsHelp) : namingText.rename(name)}
          onPress={onOpenSheet}
          style={styles.name}
        >
          <Dot tone={tone} live={link.state === 'connected'} />
          <AppText testID="robot-name" variant={isNarrow ? 'dialog' : 'title'} numberOfLines={2}>
            {name}
          </AppText>
          <Icon glyph={hasOthers ? ChevronDown : Pencil} ink="faint" size={hasOthers ? 18 : 14} />
          {otherNeedsHelp && <Icon glyph={TriangleAlert} ink="red" />}
        </Touch>
        <AppText testID="link-state" variant="mono" ink="secondary" style={styles.linkState}>
          {label}
        </AppText>
      </Column>
      <Row gap={0} style={[styles.pod, { backgroundColor: glass, borderColor: outline }]}>
        <Battery />
        <IconButton icon={Settings} label={homeText.settings} onPress={() => router.push('/settings')} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.page,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  fullWidth: { width: '100%' },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 7,
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  linkState: { marginLeft: 20, marginTop: -8, pointerEvents: 'none' },
  pod: { borderWidth: 1, borderRadius: radius.md },
});
