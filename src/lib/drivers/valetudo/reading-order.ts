import { SECOND_MS, type Clock } from '@/lib/util/clock';
import type { Reading } from './attributes';

/** How far the stream may run behind an answer. */
const STREAM_LAG_MS = 2 * SECOND_MS;

export interface Ticket {
  number: number;
  source: 'answer' | 'stream';
}

/** Readings carry no time or sequence, and answers and the stream overtake each other. */
export class ReadingOrder {
  private newest: { number: number; reading: Reading } | null = null;
  private issued = 0;
  /** The states that answers, not the stream, have lately shown the robot to have left. */
  private left: { value: string; at: number }[] = [];

  constructor(private readonly clock: Clock) {}

  get reading(): Reading | null {
    return this.newest?.reading ?? null;
  }

  /** Take one when asking, or on hearing an event. */
  ticket(source: Ticket['source']): Ticket {
    return { number: ++this.issued, source };
  }

  /** Makes it the newest reading, unless one with a later ticket came first. */
  admit(reading: Reading, { number, source }: Ticket): boolean {
    const before = this.newest;
    if (before && number < before.number) return false;
    if (before && source === 'answer' && before.reading.value !== reading.value) {
      this.left = [...this.latelyLeft(), { value: before.reading.value, at: this.clock.now() }];
    }
    this.newest = { number, reading };
    return true;
  }

  /** Whether an event of the stream would undo what an answer has just shown. */
  mayBeLate({ value }: Reading): boolean {
    return value !== this.reading?.value && this.latelyLeft().some((state) => state.value === value);
  }

  private latelyLeft(): ReadingOrder['left'] {
    return this.left.filter(({ at }) => this.clock.now() - at < STREAM_LAG_MS);
  }
}
