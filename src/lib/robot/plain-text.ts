import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_ROBOT_TEXT_LENGTH = 500;

const LINE_BREAKS = /[\t\n\v\f\r\u0085\u2028\u2029]/g;
// Controls, halves of a character, and the marks that change the direction of the text around them.
const UNSAFE = /[\p{Cc}\p{Cs}\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const SPACES = /\p{Zs}+/gu;

/** One line of text that cannot disturb what it is shown in. Joiners and variation selectors stay. */
export function toPlainLine(text: string): string {
  return text.replace(LINE_BREAKS, ' ').replace(UNSAFE, '').replace(SPACES, ' ').trim().normalize('NFC');
}

/** A robot's own words, made plain and cut to a length that a screen can hold. */
export function toRobotText(text: string): string {
  const line = toPlainLine(text.slice(0, 4 * MAX_ROBOT_TEXT_LENGTH));
  if (line.length <= MAX_ROBOT_TEXT_LENGTH) return line;
  let kept = '';
  for (const character of splitGraphemes(line)) {
    if (kept.length + character.length >= MAX_ROBOT_TEXT_LENGTH) break;
    kept += character;
  }
  return `${kept}…`;
}
