/** Browsers that lack `ariaNotify` read the page's own live regions only. */
export function speak(sentence: string): void {
  (document as Document & { ariaNotify?(message: string): void }).ariaNotify?.(sentence);
}
