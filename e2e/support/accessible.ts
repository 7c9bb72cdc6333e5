import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** axe finds nothing serious, and every button is on the screen and fits a thumb. */
export async function expectAccessible(page: Page): Promise<void> {
  // Mid-fade, colours are not what anyone reads.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(grave.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' ')}`))
    .toEqual([]);

  const misfits = await page.getByRole('button').evaluateAll((buttons) =>
    buttons.flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      // A map's markers go off the screen as it is zoomed.
      if (element.closest('[data-testid="map-surface"]')) return [];
      return left < 0 || right > innerWidth || Math.min(width, height) < 42
        ? [element.ariaLabel ?? element.textContent]
        : [];
    }),
  );
  expect.soft(misfits, 'buttons off the side of the screen, or too small for a thumb').toEqual([]);
}
