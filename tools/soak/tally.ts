export const VIOLATIONS = [
  'lost commands',
  'repeated commands',
  'lost messages',
  'doubled messages',
  'lost runs',
  'doubled runs',
  'lost schedule edits',
  'wrongly cleared tokens',
] as const;
export type Violation = (typeof VIOLATIONS)[number];

const KEPT_EXAMPLES = 20;

export class Counts<Name extends string = string> extends Map<Name, number> {
  add(name: Name, count = 1): void {
    this.set(name, (this.get(name) ?? 0) + count);
  }

  get total(): number {
    return [...this.values()].reduce((sum, count) => sum + count, 0);
  }
}

/** What a soak did, and what went wrong in it. */
export class Tally {
  readonly faults = new Counts();
  readonly judged = new Counts();
  readonly violations = new Counts<Violation>(VIOLATIONS.map((name) => [name, 0]));
  readonly examples: string[] = [];

  constructor(private readonly now: () => number) {}

  violate(violation: Violation, what: string, count = 1): void {
    this.violations.add(violation, count);
    if (this.examples.length < KEPT_EXAMPLES)
      this.examples.push(`${new Date(this.now()).toISOString()} ${violation}: ${what}`);
  }
}
