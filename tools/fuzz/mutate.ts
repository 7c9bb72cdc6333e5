import type { Dice } from '@/testing/dice';

/** As JSON text, since some of them cannot be written from a value. */
const ODD_VALUES = [
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '[{}]', '{"__proto__":{"state":1}}', '{"length":1e9}'],
  ...[
    '""',
    '"__proto__"',
    '"constructor"',
    '"\\ud800"',
    '"\\u0000\\u202e"',
    '"%"',
    '"../.."',
    '"+275760-09-13T00:00Z"',
  ],
  JSON.stringify('A'.repeat(20_000)),
  `${'['.repeat(5000)}${']'.repeat(5000)}`,
];
const ODD_NUMBERS = [
  '0',
  '-1',
  '0.5',
  '1e-300',
  '4097',
  '1e6',
  '-1e9',
  '4294967296',
  '9007199254740991',
  '1e308',
  '-1e308',
  '1e999',
];
const HOLE = '\u0001hole';

type Container = Record<string, unknown>;
const isContainer = (value: unknown): value is Container => typeof value === 'object' && value !== null;

function damageText(text: string, dice: Dice): string {
  const at = dice.below(text.length);
  if (dice.chance(0.3)) return text.slice(0, at);
  return text.slice(0, at) + String.fromCharCode(dice.below(128)) + text.slice(at + dice.below(3));
}

/** Level by level, so that a field at the top is hit as often as the thousands of cells of a map. */
function pickPlace(root: Container, dice: Dice): [Container, string] {
  for (let parent = root; ;) {
    const key = dice.pick(Object.keys(parent));
    const child = parent[key];
    const goesDeeper = isContainer(child) && Object.keys(child).length > 0 && dice.chance(0.9);
    if (!goesDeeper) return [parent, key];
    parent = child;
  }
}

function replacementFor(value: unknown, dice: Dice): string | undefined {
  if (dice.chance(0.1)) return undefined;
  if (dice.chance(0.3)) return dice.pick(dice.chance(0.7) ? ODD_VALUES : ODD_NUMBERS);
  // A value of the right type gets past the schema, to the code behind it.
  if (typeof value === 'number') return dice.pick(ODD_NUMBERS);
  if (typeof value === 'boolean') return String(!value);
  if (typeof value === 'string') return JSON.stringify(damageText(value, dice));
  if (Array.isArray(value))
    return JSON.stringify(dice.pick([value.slice(1), [...value, ...value], [...value].reverse()]));
  return dice.pick(ODD_VALUES);
}

function replaceValue(text: string, dice: Dice): string {
  const root: Container = { value: JSON.parse(text) };
  const [parent, key] = pickPlace(root, dice);
  const replacement = replacementFor(parent[key], dice);
  parent[key] = replacement && HOLE;
  return (JSON.stringify(root.value) ?? '').replace(JSON.stringify(HOLE), () => replacement!);
}

/** One random change to a JSON text: mostly to one value in it, sometimes to its characters. */
export function mutate(text: string, dice: Dice): string {
  try {
    return dice.chance(0.1) ? damageText(text, dice) : replaceValue(text, dice);
  } catch {
    // It was no JSON, or is nested too deeply to be written again.
    return damageText(text, dice);
  }
}
