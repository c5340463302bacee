import * as notifications from 'expo-notifications';
import { AppState } from 'react-native';

import type { NotificationSubject } from '../push';
import { createLocalPushGateway } from './push';

// The native modules are what this adapter wraps, so there is nothing to pass in.
jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = jest.mocked(notifications);
const SUBJECT: NotificationSubject = { subjectType: 'booking', subjectId: 'booking-1' };
const PAYLOAD = { title: 'Title', body: 'Body', ...SUBJECT };
/** What Android 13 reports before the first prompt. */
const UNASKED_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };

async function createRegisteredGateway(permission: object = UNASKED_PERMISSION) {
  system.getPermissionsAsync.mockResolvedValue(permission as never);
  system.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);
  const gateway = createLocalPushGateway();
  await gateway.register('account-1');
  return gateway;
}

async function listTapsAfterLaunch(userId: string) {
  const content = { data: { userId, subject: SUBJECT } };
  system.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  } as never);
  const subjects: NotificationSubject[] = [];
  (await createRegisteredGateway()).subscribeToTaps((subject) => subjects.push(subject));
  return subjects;
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
});

test('the first notification is shown once the user allows it', async () => {
  await (await createRegisteredGateway()).send('account-1', PAYLOAD);

  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a granted permission is not requested again', async () => {
  await (await createRegisteredGateway({ granted: true })).send('account-1', PAYLOAD);

  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the permission is not requested from the background', async () => {
  AppState.currentState = 'background';

  await (await createRegisteredGateway()).send('account-1', PAYLOAD);

  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, false],
  [false, true],
])('canAskAgain=%s gives isPermissionDenied=%s', async (canAskAgain, expected) => {
  const gateway = await createRegisteredGateway({ ...UNASKED_PERMISSION, canAskAgain });

  expect(await gateway.isPermissionDenied()).toBe(expected);
});

test('the tap that launched the app is reported', async () => {
  expect(await listTapsAfterLaunch('account-1')).toEqual([SUBJECT]);
});

test('a tap on a notification for another account is ignored', async () => {
  expect(await listTapsAfterLaunch('account-2')).toEqual([]);
});
