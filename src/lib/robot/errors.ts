export const FAILURE_KINDS = [
  // Timed out, unreachable or cut off: whether the robot acted is unknown.
  'no_answer',
  // Malformed, or not what this kind of robot says.
  'bad_answer',
  'too_large',
  'unauthorized',
  'not_pairing',
  'not_found',
  'busy',
  'refused',
  'schedule_changed',
  // Something other than the paired robot answers at its address.
  'other_device',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

/** Why a call failed, as plain data that can be stored and shown. Never holds a secret. */
export interface Failure {
  kind: FailureKind;
  /** The robot's code for a refusal. */
  code: string | null;
  /** The robot's own words for a refusal. */
  text: string;
}

export class RobotError extends Error implements Failure {
  readonly kind: FailureKind;
  readonly code: string | null;
  readonly text: string;

  constructor(kind: FailureKind, { code = null, text = '' }: Partial<Omit<Failure, 'kind'>> = {}) {
    super(code === null ? kind : `${kind}: ${code}`);
    this.kind = kind;
    this.code = code;
    this.text = text;
  }
}

/** Anything else that was thrown while handling an answer means that the answer made no sense. */
export function failureOf(error: unknown): Failure {
  if (error instanceof RobotError) return { kind: error.kind, code: error.code, text: error.text };
  return { kind: 'bad_answer', code: null, text: '' };
}

export function failedAs(error: unknown, ...kinds: FailureKind[]): boolean {
  return kinds.includes(failureOf(error).kind);
}
