import type { AppDriver } from './AppDriver';

/** In a thread, fills in an offer of HK$1,200 for tomorrow, from 05:00 to 07:30. */
export async function fillOffer(app: AppDriver, text: string): Promise<void> {
  const { t } = app;
  await app.pressButton(t('offers.create'));
  await app.fillField(t('offers.price'), '1,200');
  await pickTime(app, t('form.startTime'), '05:00');
  await pickTime(app, t('form.endTime'), '07:30');
  await app.fillField(t('offers.text'), text);
}

/** The card's own accessible name contains its status, so the label must match exactly. */
export async function pressOfferButton(
  app: AppDriver,
  action: 'accept' | 'decline' | 'withdraw' | 'sendAgain',
): Promise<void> {
  await app.pressButton(new RegExp(`^${app.t(`offers.${action}`)}$`));
}

export async function closeOffer(app: AppDriver, action: 'decline' | 'withdraw'): Promise<void> {
  await pressOfferButton(app, action);
  await app.pressButton(app.t(`offers.confirm.${action}.action`));
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function pickTime(app: AppDriver, label: string, time: string): Promise<void> {
  await app.pressButton(new RegExp(`^${label} \\d`));
  await app.pressControl('radio', new RegExp(`^${time.slice(0, 2)}$`));
  await app.pressControl('radio', time.slice(2));
}
