import { dequal } from 'dequal';
import Check from 'lucide-react-native/icons/check';
import SyncOff from 'lucide-react-native/icons/refresh-cw-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Toggle } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';
import type { ScheduleEntry } from '@/lib/robot/model';
import type { ScheduleRow } from '@/lib/schedule/local-copy';
import { useSession } from '@/store/robot';
import { editFailureText, scheduleText } from '@/text/schedule';
import { words } from '@/text/words';
import { size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { reportEdit } from './report-edit';

interface Props extends ScheduleRow {
  dayName: string;
  /** False for a robot whose entries can only be switched. */
  editable: boolean;
  onEdit(entry: ScheduleEntry): void;
  onDelete(entry: ScheduleEntry): void;
}

// A swipeable row is costly, so an edit must not redraw the whole week.
export const EntryRow = memo(function EntryRow({
  entry,
  syncState,
  deleting,
  failure,
  dayName,
  editable,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const { card, danger } = usePalette();
  const { schedule } = useSession();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const label = scheduleText.rowLabel(dayName, entry.startTime);
  const canEdit = editable && !deleting;
  const Frame = canEdit ? Touch : View;
  const ink = { synced: 'secondary', pending: 'amber', failed: 'red' } as const;
  const syncText = syncState === 'synced' ? scheduleText.synced : scheduleText.notSynced;

  const askToDelete = (): void => {
    swipeable.current?.close();
    onDelete(entry);
  };
  const deleteSign = (): ReactElement => (
    <View style={[styles.deleteSign, { backgroundColor: danger }]}>
      <Icon glyph={Trash} ink="onSolid" />
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      enabled={canEdit}
      overshootRight={false}
      renderRightActions={deleteSign}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={askToDelete}
    >
      <Column testID="schedule-row" style={[styles.row, { backgroundColor: card }]}>
        <Row>
          <Frame
            aria-label={canEdit ? `${scheduleText.editLabel(label)}, ${syncText}` : undefined}
            // A mouse ends its swipe with a click.
            onPress={canEdit ? () => isSwiping.current || onEdit(entry) : undefined}
            style={styles.time}
          >
            <AppText
              variant="figure"
              ink={entry.enabled ? 'text' : 'faint'}
              style={deleting && styles.struck}
            >
              {entry.startTime}
            </AppText>
            <Row gap={space.xs}>
              <Icon glyph={syncState === 'synced' ? Check : SyncOff} ink={ink[syncState]} size={14} />
              <AppText variant="small" ink={ink[syncState]}>
                {syncText}
              </AppText>
            </Row>
          </Frame>
          {!deleting && (
            <Toggle
              label={label}
              value={entry.enabled}
              onChange={(enabled) => void reportEdit(schedule.save({ ...entry, enabled }))}
            />
          )}
        </Row>
        {(failure || deleting) && (
          <Column gap={space.xs} style={styles.trouble}>
            <AppText variant="small" ink={failure ? 'red' : 'secondary'}>
              {failure ? editFailureText(failure) : scheduleText.deleting}
            </AppText>
            <Row wrap>
              {failure && (
                <Button label={words.retry} onPress={() => void reportEdit(schedule.retry(entry.id))} />
              )}
              <Button
                label={deleting ? scheduleText.keep : scheduleText.discard}
                onPress={() => void reportEdit(schedule.discard(entry.id))}
              />
            </Row>
          </Column>
        )}
      </Column>
    </Swipeable>
  );
}, dequal);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 2 },
  time: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
  },
  struck: { textDecorationLine: 'line-through' },
  trouble: { paddingBottom: space.sm },
  deleteSign: { width: 72, alignItems: 'center', justifyContent: 'center' },
});
