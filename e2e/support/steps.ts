import { expect } from '@playwright/test';

import { createHold, getProvider, searchProviders } from '../../frontend/src/api/generated';
import type { AppDriver } from './AppDriver';

/** From Welcome, opens the screen that asks for the code. */
export async function requestEmailedCode(app: AppDriver, email: string): Promise<void> {
  await app.pressButton(app.t('auth.signInWithEmail'));
  await app.fillField(app.t('auth.email'), email);
  await app.pressButton(app.t('auth.sendCode'));
  await expect(app.findText(app.t('auth.codeTitle'))).toBeVisible();
}

/** From Welcome, signs in with the e-mailed code. */
export async function signInWithCode(app: AppDriver, email: string): Promise<void> {
  await requestEmailedCode(app, email);
  await app.fillField(app.t('auth.code'), await app.getEmailedCode(email));
}

/** From Welcome, creates an account. */
export async function registerAccount(app: AppDriver, name: string, handle: string): Promise<void> {
  await signInWithCode(app, `${handle}@example.com`);
  await app.fillField(app.t('auth.displayName'), name);
  await app.fillField(app.t('auth.handle'), handle);
  await app.pressControl('checkbox', app.t('auth.acceptTerms'));
  await app.pressButton(app.t('auth.createAccount'));
}

/** From Discover, selects Carmen's lesson on Thursday 14 January at 19:00. */
export async function selectGuitarLesson(app: AppDriver): Promise<void> {
  await app.pressButton(/Carmen Leung.*HK\$/);
  await app.pressControl('radio', /14 Jan|1月14日/);
  await app.pressControl('radio', '19:00');
}

/** Has another client hold a lesson, by default the one that selectGuitarLesson selects. */
export async function holdGuitarLessonAsOtherClient(
  app: AppDriver,
  start = '2027-01-14T19:00:00+08:00',
): Promise<void> {
  const client = await app.createClientFor('tiffanychan');
  const search = await searchProviders({ client, query: { text: 'Carmen' } });
  const profile = await getProvider({ client, path: { provider_id: search.data.items[0]!.id } });
  await createHold({
    client,
    body: { serviceId: profile.data.services[0]!.id, start },
  });
}

export async function addCard(app: AppDriver, cardNumber: string): Promise<void> {
  await app.pressButton(app.t('payment.addCard'));
  await app.fillField(app.t('payment.cardNumber'), cardNumber);
  await app.fillField(app.t('payment.expiry'), '12/30');
  await app.fillField(app.t('payment.securityCode'), '123');
  await app.pressButton(app.t('payment.saveCard'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}
