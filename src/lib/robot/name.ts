import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { toPlainLine } from './plain-text';

export const DEFAULT_NAME = 'My robot';
export const MAX_NAME_LENGTH = 32;

/** Anything longer is refused unread. 32 of the longest emoji are 480 code units. */
const MAX_TYPED_CODE_UNITS = 4096;
/** The longest emoji has 15; more is a pile of accents that would smear over the screen. */
const MAX_CODE_UNITS_PER_CHARACTER = 24;

// U+2800 is a blank Braille cell; the Hangul fillers are default-ignorable.
const INVISIBLE = /[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{M}\u2800]/gu;

export type NameProblem = { kind: 'empty' | 'huge' | 'stacked' } | { kind: 'too_long'; excess: number };

export interface NameReading {
  /** Tidied. */
  name: string;
  /** In characters as a person counts them. */
  length: number;
  problem: NameProblem | null;
}

/** The one rule for names, wherever they are typed or come from. */
export function readName(typed: string): NameReading {
  if (typed.length > MAX_TYPED_CODE_UNITS) return { name: '', length: 0, problem: { kind: 'huge' } };
  const name = toPlainLine(typed);
  const characters = [...splitGraphemes(name)];
  return { name, length: characters.length, problem: problemOf(name, characters) };
}

function problemOf(name: string, characters: string[]): NameProblem | null {
  if (name.replace(INVISIBLE, '') === '') return { kind: 'empty' };
  if (characters.some(({ length }) => length > MAX_CODE_UNITS_PER_CHARACTER)) return { kind: 'stacked' };
  const excess = characters.length - MAX_NAME_LENGTH;
  return excess > 0 ? { kind: 'too_long', excess } : null;
}

/** A name that a robot reports, where the rule admits it. */
export function usableName(reported: string | null): string | null {
  const { name, problem } = readName(reported ?? '');
  return problem ? null : name;
}

function fold(name: string): string {
  // Through upper case, so that "ß" meets "ss".
  return name
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase();
}

export function isNameTaken(name: string, taken: string[]): boolean {
  return taken.some((other) => fold(other) === fold(name));
}

/** "My robot 2", or the next number that is free, shortened where the number would not fit. */
export function nextFreeName(name: string, taken: string[]): string {
  const stem = [...splitGraphemes(name.replace(/ \d{1,3}$/, ''))];
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const candidate =
      stem
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!isNameTaken(candidate, taken)) return candidate;
  }
}
