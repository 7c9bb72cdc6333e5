import { REQUEST_TIMEOUT_MS } from '@/lib/net/http';
import { RobotError } from '@/lib/robot/errors';
import { SECOND_MS, type Clock } from '@/lib/util/clock';

const LANES = ['command', 'status', 'background'] as const;

/** What is kept back from a background request's time, so that the one behind it still has a chance. */
const SHORTEST_TRY_MS = SECOND_MS;

export interface Turn {
  lane: (typeof LANES)[number];
  /** After this instant the request is no longer sent. It may move while the request waits. */
  deadline?(): number;
}

export const BACKGROUND: Turn = { lane: 'background' };

interface Ticket {
  lane: Turn['lane'];
  start(): Promise<void>;
}

/** These robots serve one caller at a time, so requests take turns, the most urgent first. */
export class RequestQueue {
  lastAnswerAt = -Infinity;

  private waiting: Ticket[] = [];
  private isSending = false;
  private backgroundHolds = 0;

  constructor(private readonly clock: Clock) {}

  take<Answer>({ lane, deadline }: Turn, send: (timeoutMs: number) => Promise<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const timeLeft = (): number => (deadline ? deadline() - this.clock.now() : Infinity);
      let cancelWatch: (() => void) | undefined;
      const ticket: Ticket = {
        lane,
        start: async () => {
          cancelWatch?.();
          // Timers stand still while the app is suspended, so the deadline is checked here too.
          if (timeLeft() <= 0) return reject(new RobotError('no_answer'));
          const timeoutMs = deadline ? timeLeft() : REQUEST_TIMEOUT_MS - SHORTEST_TRY_MS;
          try {
            resolve(await send(Math.max(timeoutMs, SHORTEST_TRY_MS)));
            this.lastAnswerAt = this.clock.now();
          } catch (error) {
            reject(error);
          }
        },
      };
      const watchDeadline = (): void => {
        if (timeLeft() > 0) return void (cancelWatch = this.clock.after(timeLeft(), watchDeadline));
        this.waiting = this.waiting.filter((other) => other !== ticket);
        reject(new RobotError('no_answer'));
      };
      this.waiting.push(ticket);
      if (deadline) watchDeadline();
      this.sendNext();
    });
  }

  /** Keeps background requests from slipping in between the several that `work` makes. */
  async ahead<Result>(work: () => Promise<Result>): Promise<Result> {
    this.backgroundHolds++;
    try {
      return await work();
    } finally {
      this.backgroundHolds--;
      this.sendNext();
    }
  }

  private sendNext(): void {
    if (this.isSending) return;
    const lane = LANES.find((candidate) => this.waiting.some((ticket) => ticket.lane === candidate));
    if (!lane || (lane === 'background' && this.backgroundHolds > 0)) return;
    const [next] = this.waiting.splice(
      this.waiting.findIndex((ticket) => ticket.lane === lane),
      1,
    );
    this.isSending = true;
    void next.start().then(() => {
      this.isSending = false;
      this.sendNext();
    });
  }
}
