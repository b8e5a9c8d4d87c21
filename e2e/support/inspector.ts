import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

function smallTargets() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  return [
    ...scope.querySelectorAll('button, input, textarea, [role=button], [role=tab], [role=switch]'),
  ]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    })
    .map((control) => control.outerHTML.slice(0, 160));
}

/** Checks what is on the screen, and leaves its picture in test-results/screens. */
export function inspector(page, prefix) {
  return async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await page.screenshot({
      path: `test-results/screens/${prefix}-${name}.png`,
      animations: 'disabled',
    });
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(smallTargets), `${name}: targets below 44`).toEqual([]);
    expect
      .soft(
        await page.evaluate(() => document.documentElement.scrollWidth - innerWidth),
        `${name}: overflow`,
      )
      .toBe(0);
  };
}
