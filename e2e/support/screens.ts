import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Picks the month of a `YYYY-MM` or a day in the month field with this label. */
export async function pickMonth(page: Page, label: string, month: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const sheet = page.getByRole('dialog');
  const shownYear = Number(await sheet.getByRole('heading', { name: /^\d{4}$/ }).textContent());
  const steps = Number(month.slice(0, 4)) - shownYear;
  for (let step = 0; step < Math.abs(steps); step++) {
    await sheet.getByRole('button', { name: steps > 0 ? 'Next year' : 'Previous year' }).click();
  }
  const name = new Date(month).toLocaleDateString('en-US', { month: 'short', timeZone: 'UTC' });
  await sheet.getByRole('button', { name, exact: true }).click();
}

/** No NaN in any text or drawing, and no text that is cut off or reaches past the screen. */
export async function expectNothingBroken(page: Page) {
  const faults = () =>
    page.evaluate(() => {
      const root = document.getElementById('root')!;
      const notNumbers = root.innerHTML.match(/.{0,40}(NaN|Infinity|undefined).{0,20}/g) ?? [];
      const scrollsSideways = (element: Element | null) =>
        !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      const isOffScreen = (text: Element) =>
        text.getBoundingClientRect().right > window.innerWidth && !scrollsSideways(text);
      const spilling = [...root.querySelectorAll<HTMLElement>('[dir=auto]:not(input)')].filter(
        (text) => text.checkVisibility() && (text.scrollWidth > text.clientWidth + 1 || isOffScreen(text)),
      );
      return [...notNumbers, ...spilling.map((text) => text.textContent)];
    });
  await expect.poll(faults).toEqual([]);
}

/** axe finds no serious violation. The test goes on either way, to report them all. */
export async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      name,
    )
    .toEqual([]);
}
