import type { Page } from '@playwright/test';

/** Makes Date.now run from now, across reloads too. Unlike page.clock, it leaves timers alone. */
export async function setPageTime(page: Page, now: string): Promise<void> {
  const offsetMs = Date.parse(now) - Date.now();
  await page.addInitScript(shiftClock, offsetMs);
  await page.evaluate(shiftClock, offsetMs);
}

function shiftClock(offsetMs: number): void {
  Date.now = () => new Date().getTime() + offsetMs;
}
