import type { RobotSlot } from '@/lib/household/robot-state';
import type { ScheduleEntry } from '@/lib/robot/model';
import type { ScheduleCopy } from '@/lib/storage/record-schemas';
import { intendedEntries, withEdit, withoutEdit } from './local-copy';
import { breachBySaving, type RuleBreach } from './rules';

export type EditProblem = RuleBreach | 'not_stored';

/** The user's changes to the schedule. They show at once, work offline, and give null where all went well. */
export class ScheduleEditor {
  constructor(
    private readonly slot: RobotSlot,
    private readonly deliver: () => void,
  ) {}

  breachBy(entry: ScheduleEntry): RuleBreach | null {
    return breachBySaving(entry, intendedEntries(this.copy));
  }

  async save(entry: ScheduleEntry): Promise<EditProblem | null> {
    const tidy = { ...entry, weekdays: [...entry.weekdays].sort() };
    return this.breachBy(tidy) ?? this.commit(entry.id, withEdit(this.copy, entry.id, tidy));
  }

  remove(id: string): Promise<EditProblem | null> {
    return this.commit(id, withEdit(this.copy, id, null));
  }

  async retry(id: string): Promise<EditProblem | null> {
    const edit = this.copy.edits.find((candidate) => candidate.id === id);
    return edit ? this.commit(id, withEdit(this.copy, id, edit.next)) : null;
  }

  /** Goes back to what the robot has. */
  async discard(id: string): Promise<EditProblem | null> {
    const edit = this.copy.edits.find((candidate) => candidate.id === id);
    return edit ? this.commit(id, withEdit(this.copy, id, edit.base)) : null;
  }

  dismissNotices(): void {
    void this.slot.save('schedule', { ...this.copy, notices: [] });
  }

  private get copy(): ScheduleCopy {
    return this.slot.get().schedule;
  }

  private async commit(id: string, copy: ScheduleCopy): Promise<EditProblem | null> {
    const earlier = this.copy.edits.filter((edit) => edit.id === id);
    if (await this.slot.save('schedule', copy)) {
      this.deliver();
      return null;
    }
    // An edit that would not survive a restart must not look accepted.
    this.slot.set({ schedule: { ...this.copy, edits: [...withoutEdit(this.copy, id).edits, ...earlier] } });
    return 'not_stored';
  }
}
