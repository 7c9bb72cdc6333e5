import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { toSecureKey } from './secure-key';

it('gives a key that the keychain takes, and from which the logical key can be read back', () => {
  const key = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('_003a', ':', 'a_b'));
  fc.assert(
    fc.property(key, (id) => {
      const secure = toSecureKey(`token:${id}`);
      expect(secure).toMatch(/^[\w.-]+$/);
      expect(secure.replace(/_(.{4})/g, (_escape, hex) => String.fromCharCode(parseInt(hex, 16)))).toBe(
        `token:${id}`,
      );
    }),
    { seed: 1 },
  );
});
