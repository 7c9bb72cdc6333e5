export const SANS = 'Pretendard, system-ui, sans-serif';
export const MONO = 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace';

const ROOT_PX = 16;
const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX;

/** In rem, so that text follows the browser's font size as it follows a phone's setting. */
export function textSize(points: number): number {
  return `${points / ROOT_PX}rem` as unknown as number;
}

export function useTextScale(): number {
  return textScale;
}
