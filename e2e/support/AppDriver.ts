import path from 'node:path';

import { expect, type Locator, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createApiClient } from '../../frontend/src/api/client';
import type { Locale, SessionResponse } from '../../frontend/src/api/generated';
import type { Client } from '../../frontend/src/api/generated/client';
import i18n from '../../frontend/src/i18n';
import { resolveDeviceLocale } from '../../frontend/src/i18n/locales';
import { setPageTime } from './pageClock';

/** Operates the browser preview of the app as a user would. */
export class AppDriver {
  readonly locale: Locale;
  /** Translates into the language that the app shows. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    languageTag: string,
  ) {
    this.locale = resolveDeviceLocale([languageTag]);
    this.t = i18n.getFixedT(this.locale);
  }

  async openApp(now: string): Promise<void> {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await setPageTime(this.page, now);
    await this.page.goto('/');
  }

  /** Finds text on the visible screen. Screens beneath it stay in the document. */
  findText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** Presses the first control whose accessible name contains name. */
  async pressControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Promise<void> {
    await this.page.getByRole(role, { name }).first().click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl('button', name);
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async openTab(tab: 'discover' | 'bookings' | 'practice' | 'messages' | 'me'): Promise<void> {
    await this.page
      .getByRole('tablist')
      .last()
      .getByRole('tab', { name: new RegExp(`^${this.t(`common.tabs.${tab}`)}(\\W|$)`) })
      .click();
  }

  async signInAs(role: 'Client' | 'Musician' | 'Venue' | 'Admin'): Promise<void> {
    await this.pressButton(this.t('auth.signInWithEmail'));
    await this.pressButton(role);
    await expect(this.findText(this.t('discover.kind.musician'))).toBeVisible();
  }

  /** Returns an API client for a demo user, to act as someone else during a test. */
  async createClientFor(handle: string): Promise<Client> {
    const response = await this.page.request.post(`/dev/logins/${handle}`, {
      failOnStatusCode: true,
    });
    const { token } = (await response.json()) as SessionResponse;
    return createApiClient({
      apiUrl: new URL(response.url()).origin,
      getToken: () => token,
      onUnauthorized() {},
    });
  }

  async getEmailedCode(email: string): Promise<string> {
    const response = await this.page.request.get(`/e2e/codes/${email}`, { failOnStatusCode: true });
    return response.json();
  }

  /** Moves the clocks of the app and the server, and runs every background job once. */
  async setTime(now: string): Promise<void> {
    await this.page.request.post('/e2e/clock', { params: { now }, failOnStatusCode: true });
    await setPageTime(this.page, now);
  }

  getScreenshotPath(name: string): string {
    const directoryName = `${this.locale}-${test.info().project.use.viewport!.width}`;
    return path.join(__dirname, '..', 'output', 'screenshots', directoryName, `${name}.png`);
  }

  /** Saves the screen, after the data has loaded unless isLoading. */
  async captureScreenshot(name: string, { isLoading = false } = {}): Promise<void> {
    await this.page.waitForTimeout(500);
    if (!isLoading) {
      await expect(
        this.page.getByRole('progressbar', { name: this.t('common.loading') }),
      ).toHaveCount(0);
    }
    await this.page.evaluate(async (locale) => {
      document.documentElement.lang = locale;
      await Promise.allSettled(
        [...document.images]
          .filter((image) => image.checkVisibility())
          .map((image) => {
            image.loading = 'eager';
            return image.decode();
          }),
      );
    }, this.locale);
    await this.page.screenshot({ path: this.getScreenshotPath(name) });
  }
}
