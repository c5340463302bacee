import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect } from '@playwright/test';

import {
  type CheckInOutcome,
  checkInTicket,
  listTickets,
  type TicketResponse,
} from '../../frontend/src/api/generated';
import type { AppDriver } from './AppDriver';

/** Demo events. The client holds one ticket for the first and two for the second. */
export const INDIE_NIGHT = 'Kowloon East Indie Night';
export const LOFT_SESSIONS = 'Loft Sessions: 廣東歌之夜';

const QR_DECODER_SCRIPT = `
import io, sys, zxingcpp
from PIL import Image
print(zxingcpp.read_barcode(Image.open(io.BytesIO(sys.stdin.buffer.read()))).text)
`;

export function decodeQrCode(screenshot: Buffer): string {
  return execFileSync('poetry', ['run', 'python', '-c', QR_DECODER_SCRIPT], {
    cwd: path.join(__dirname, '..', '..', 'backend'),
    input: screenshot,
    encoding: 'utf8',
  }).trim();
}

export async function fetchTicket(
  app: AppDriver,
  handle: string,
  eventTitle: string,
): Promise<TicketResponse> {
  const response = await listTickets({ client: await app.createClientFor(handle) });
  return response.data.items.find(({ event }) => event.title === eventTitle)!;
}

/** Checks a ticket in through the API, as Block 9 Studios. */
export async function checkInAsVenue(
  app: AppDriver,
  { event, code }: Pick<TicketResponse, 'event' | 'code'>,
): Promise<CheckInOutcome> {
  const response = await checkInTicket({
    client: await app.createClientFor('block9'),
    path: { event_id: event.id },
    body: { code, scanId: randomUUID() },
  });
  return response.data.outcome;
}

export async function openTicket(app: AppDriver, eventTitle: string): Promise<void> {
  await app.pressButton(app.t('tickets.title'));
  await app.pressButton(eventTitle);
  await expect(app.page.getByRole('img', { name: app.t('tickets.qrCode') })).toBeVisible();
}

export async function openWhatsOn(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('tickets.title'));
  await app.findText(app.t('tickets.segment.whatsOn')).click();
}

export async function enterRecipient(app: AppDriver, handle: string): Promise<void> {
  await app.fillField(app.t('tickets.transfer.handle'), handle);
  await app.pressButton(app.t('tickets.transfer.continue'));
}

export async function openVenueShortcut(app: AppDriver, label: string): Promise<void> {
  await app.signInAs('Venue');
  await app.openTab('me');
  await app.pressButton(app.t('dashboard.entry'));
  await app.page.getByRole('button', { name: label, exact: true }).click();
}

/** The browser preview's scanner reads pasted text. */
export async function scanCode(app: AppDriver, code: string): Promise<void> {
  await expect(app.findText(app.t('door.cameraHint'))).toBeVisible();
  await app.page.evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', text);
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, code);
}

/** Granting a list of permissions denies all others. */
export async function denyCameraPermission(app: AppDriver): Promise<void> {
  await app.page.context().grantPermissions([]);
}
