import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import type { ScheduleEntry } from '@/lib/robot/model';
import type { ScheduleRow } from '@/lib/schedule/local-copy';
import { WEEKDAY_NAMES } from '@/text/format';
import { scheduleText } from '@/text/schedule';
import { space } from '@/theme/metrics';
import { EntryRow } from './EntryRow';

interface Props {
  rows: ScheduleRow[];
  editable: boolean;
  onEdit(entry: ScheduleEntry): void;
  onDelete(entry: ScheduleEntry): void;
}

export function Week({ rows, editable, onEdit, onDelete }: Props): ReactElement {
  return (
    <RowCard>
      {WEEKDAY_NAMES.map((dayName, index) => {
        const ofDay = rows.filter(({ entry }) => entry.weekdays.includes(index + 1));
        return (
          <Column key={dayName}>
            <Row wrap gap={0} style={[styles.day, ofDay.length > 0 && styles.busyDay]}>
              <AppText variant="row" role="heading" ink={ofDay.length > 0 ? 'text' : 'secondary'}>
                {dayName}
              </AppText>
              {ofDay.length === 0 && (
                <AppText variant="small" ink="faint">
                  {scheduleText.freeDay}
                </AppText>
              )}
            </Row>
            {ofDay.map((row) => (
              <EntryRow
                key={row.entry.id}
                {...row}
                dayName={dayName}
                editable={editable}
                onEdit={onEdit}
                onDelete={onDelete}
              />
            ))}
          </Column>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  day: { justifyContent: 'space-between', columnGap: space.sm, padding: space.card },
  busyDay: { paddingBottom: 0 },
});
