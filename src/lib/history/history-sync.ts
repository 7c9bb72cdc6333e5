import { dequal } from 'dequal';
import type { Environment } from '@/lib/household/environment';
import type { RobotSlot } from '@/lib/household/robot-state';
import { Chore } from '@/lib/link/chore';
import type { Connection } from '@/lib/link/connection';
import { takeDueAlerts, type DueAlerts } from '@/lib/messages/due-alerts';
import { RobotError } from '@/lib/robot/errors';
import type { LogPosition, RobotStatus } from '@/lib/robot/model';
import type { History } from '@/lib/storage/record-schemas';
import type { Circumstances } from './ledger';
import { mergeLogPage, reconcileWithStatus } from './merge';

const MAX_PAGES_PER_SYNC = 100;
/** More than this at once is told as one summary, however it came about. */
const MAX_SEPARATE_ALERTS = 3;

export interface HistorySyncSetup {
  env: Pick<Environment, 'clock' | 'announce'>;
  slot: RobotSlot;
  connection: Connection;
  /** The phone has been away, so what the first sync brings goes into one summary. */
  afterAbsence: boolean;
  isWatched(): boolean;
  endedRunId(): string | null;
  onSynced(): void;
}

/** Keeps the history level with the robot's log, and is the one place where alerts come from. */
export class HistorySync {
  private readonly chore: Chore;
  private readUpTo: LogPosition | null = null;

  constructor(private readonly setup: HistorySyncSetup) {
    const { connection, env, slot } = setup;
    this.chore = new Chore(
      connection,
      env.clock,
      () => this.sync(),
      (logProblem) => slot.set({ logProblem }),
    );
  }

  onStatus(status: RobotStatus): void {
    if (dequal(status.log, this.readUpTo)) this.settle(false);
    else this.chore.request();
  }

  private get history(): History {
    return this.setup.slot.get().history;
  }

  private get status(): RobotStatus {
    return this.setup.slot.get().sighting!.status;
  }

  private get isCatchingUp(): boolean {
    return this.setup.afterAbsence && this.readUpTo === null;
  }

  private get circumstances(): Circumstances {
    const { env, isWatched, endedRunId } = this.setup;
    return { now: env.clock.now(), watched: !this.isCatchingUp && isWatched(), endedRunId: endedRunId() };
  }

  private async sync(): Promise<void> {
    const { connection } = this.setup;
    const goal = this.status.log;
    if (dequal(goal, this.readUpTo)) return;
    let { epoch } = goal;
    for (let pages = 0; ; pages++) {
      if (pages === MAX_PAGES_PER_SYNC) throw new RobotError('too_large');
      const { cursor } = this.history;
      const afterSeq = cursor?.epoch === epoch ? cursor.seq : 0;
      const page = await connection.client.readLog(afterSeq);
      if (connection.signal.aborted) return;
      const before = this.history;
      this.store(before, mergeLogPage(before, page, afterSeq, this.circumstances));
      if (page.epoch === epoch && (!page.more || page.lastSeq <= afterSeq)) break;
      epoch = page.epoch;
    }
    this.settle(true, goal);
    this.setup.onSynced();
  }

  private settle(justRead: boolean, readUpTo = this.readUpTo): void {
    const { status, circumstances, isCatchingUp } = this;
    const before = this.history;
    const isAsNewAsLog =
      dequal(status.log, readUpTo) &&
      before.cursor?.epoch === status.log.epoch &&
      before.cursor.seq <= status.log.seq;
    const changedAt = this.readUpTo === null ? null : circumstances.now;
    let history = isAsNewAsLog ? reconcileWithStatus(before, status, changedAt, circumstances) : before;
    this.readUpTo = readUpTo;
    if (history === before && !justRead) return;

    if (!history.imported) history = { ...history, imported: true };
    const due = takeDueAlerts(history, circumstances.now, isCatchingUp);
    // Stored first: an app killed in between loses an alert, and keeps the unseen row, rather than repeat it.
    void this.store(before, due.history)?.then(() => this.tell(due, isCatchingUp));
  }

  private store(before: History, history: History): Promise<boolean> | undefined {
    if (history === before) return;
    const { slot, env } = this.setup;
    const saving = slot.save('history', history);
    const stillOpen = new Set(history.events.filter(({ episode }) => episode?.open).map(({ id }) => id));
    for (const { id, episode } of before.events) {
      if (!episode?.open || stillOpen.has(id)) continue;
      env.announce({ kind: 'cleared', robotId: slot.id, id });
      if (slot.get().away?.eventIds.includes(id)) env.announce({ kind: 'away_cleared', robotId: slot.id });
    }
    return saving;
  }

  private tell({ events, runs }: DueAlerts, afterAbsence: boolean): void {
    const { slot, env } = this.setup;
    const robotId = slot.id;
    const count = events.length + runs.length;
    if (count > MAX_SEPARATE_ALERTS || (afterAbsence && count > 0)) {
      const { eventIds = [], runIds = [] } = slot.get().away ?? {};
      const idsOf = (earlier: string[], rows: { id: string }[]): string[] =>
        [...earlier, ...rows.map(({ id }) => id)].slice(-200);
      slot.set({ away: { eventIds: idsOf(eventIds, events), runIds: idsOf(runIds, runs) } });
      return env.announce({ kind: 'away', robotId });
    }
    for (const { id } of runs) env.announce({ kind: 'run', robotId, id });
    for (const { id } of events) env.announce({ kind: 'event', robotId, id });
  }
}
