import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { typedName } from '@/testing/names';

const FAMILY = '👨‍👩‍👧';

describe.each(['with', 'without'])('a name, %s Intl.Segmenter', (having) => {
  const segmenter = Object.getOwnPropertyDescriptor(Intl, 'Segmenter')!;
  let rule: typeof import('./name');

  beforeAll(async () => {
    if (having === 'without') Reflect.deleteProperty(Intl, 'Segmenter');
    vi.resetModules();
    rule = await import('./name');
  });
  afterAll(() => void Object.defineProperty(Intl, 'Segmenter', segmenter));

  it('is the same composed or decomposed', () => {
    const expected = { name: 'Tr\u1EA5n X\u00ECn', length: 8, problem: null };
    for (const form of ['NFC', 'NFD']) expect(rule.readName('Trấn Xìn'.normalize(form))).toEqual(expected);
  });

  it.each([
    ...['扫地机器人', '텍스트인풋', 'रोबोट', 'مكنسة 2', '🇩🇪', '👍🏽', '❤️', 'می‌خواهم', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ...['T8+ & Co #1', 'null', '__proto__', '$&', '{name}', '<b>x</b>', '../x'],
  ])('is saved as typed: %s', (name) => {
    expect(rule.readName(name)).toMatchObject({ name, problem: null });
  });

  it.each(['a'.repeat(31) + FAMILY, FAMILY.repeat(32)])('has room for 32 characters and no more', (name) => {
    expect(rule.readName(name)).toEqual({ name, length: 32, problem: null });
    expect(rule.readName(name + FAMILY).problem).toEqual({ kind: 'too_long', excess: 1 });
  });

  it.each([
    ['  Kitchen   bot\n', 'Kitchen bot'],
    ['Kitchen\r\n\tbot', 'Kitchen bot'],
    ['Kitchen\u00A0\u0000 bot', 'Kitchen bot'],
    ['\u202EKitchen\u202C \u2067bot\uD83D', 'Kitchen bot'],
  ])('is tidied: %j', (typed, name) => {
    expect(rule.readName(typed)).toMatchObject({ name, problem: null });
  });

  it.each(['', '   ', '\u200B', '\u3164', '\u2800', ' \u200B\u3164 \u2800\n'])(
    'is asked for: %j',
    (typed) => {
      expect(rule.readName(typed).problem).toEqual({ kind: 'empty' });
    },
  );

  it('is refused with its reason for piled accents and for a huge paste', () => {
    expect(rule.readName(`a${'\u0301'.repeat(500)}`).problem).toEqual({ kind: 'stacked' });
    expect(rule.readName('x'.repeat(2 ** 20)).problem).toEqual({ kind: 'huge' });
  });

  it('does not change when it is tidied twice', () => {
    const isStable = (typed: string) => {
      const once = rule.readName(typed);
      expect(rule.readName(once.name)).toEqual(once);
    };
    fc.assert(fc.property(typedName, isStable), { seed: 3, numRuns: 3000 });
  });

  it.each([
    ['my ROBOT', 'My robot', true],
    ['Straße', 'STRASSE', true],
    ['Xi\u0300n', 'X\u00ECn', true],
    ['Ｒｏｂｏ\u200B', 'robo', true],
    ['Xin', 'X\u00ECn', false],
  ])('%j is a twin of %j: %s', (name, other, isTwin) => {
    expect(rule.isNameTaken(name, [other])).toBe(isTwin);
  });

  it.each([
    ['My robot', ['My robot'], 'My robot 2'],
    ['My robot 2', ['my robot 2', 'MY ROBOT 3'], 'My robot 4'],
    [FAMILY.repeat(32), [FAMILY.repeat(32)], `${FAMILY.repeat(30)} 2`],
  ])('that is in use gives way to the next free one', (name, taken, free) => {
    expect(rule.nextFreeName(name, taken)).toBe(free);
  });
});
