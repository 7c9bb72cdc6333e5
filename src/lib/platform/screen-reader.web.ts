const KEPT_MS = 1000;

const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:absolute;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function speak(sentence: string): void {
  const line = document.createElement('div');
  line.textContent = sentence;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
