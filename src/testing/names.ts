import * as fc from 'fast-check';

const AWKWARD = [
  ...[' ', '\n', '\t', '\u00A0', '\u0000', '\u202E', '\u2066', '\uFEFF', '\u200B', '\u200D', '\uFE0F'],
  ...['e', '\u0301', '\u1100', '\u1161', '\uD83D', '\uDE00', '👨‍👩‍👧', '🇩', '"', '\\', '%', '+', '&', '#', '?'],
];

/** Whatever can end up in the name field, with the characters that tidying and encoding trip over. */
export const typedName: fc.Arbitrary<string> = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
  maxLength: 40,
  size: 'max',
});

/** Names that a URL, a template, a page or a file system would take for something else. */
export const LITERAL_NAMES = ['T8+ & Co #1', 'null', '__proto__', '$&', '{name}', '<b>x</b>', '../x'];
