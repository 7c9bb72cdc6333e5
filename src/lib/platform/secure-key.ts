/** The keychain takes only letters, digits, `.`, `-` and `_`. Every other character, and `_` itself, is escaped. */
export function toSecureKey(key: string): string {
  return key.replace(
    /[^A-Za-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
