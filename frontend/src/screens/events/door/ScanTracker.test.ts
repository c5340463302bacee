import { randomUUID } from 'node:crypto';

import { ScanTracker } from './ScanTracker';

function createTrackerAfterScan(code: string) {
  const tracker = new ScanTracker(randomUUID);
  const request = tracker.startCameraScan(code, 0);
  tracker.finishScan(0);
  return { tracker, scanId: request?.scanId };
}

test('a second code waits until the first result is dismissed', () => {
  const tracker = new ScanTracker(randomUUID);
  tracker.startCameraScan('FIRST', 0);

  expect(tracker.startCameraScan('SECOND', 10)).toBeNull();
  tracker.finishScan(20);
  expect(tracker.startCameraScan('SECOND', 30)).toMatchObject({ code: 'SECOND' });
});

test('a code that stays in view is checked once', () => {
  const { tracker } = createTrackerAfterScan('CODE');

  const requests = [1999, 3998, 5997].map((nowMs) => tracker.startCameraScan('CODE', nowMs));

  expect(requests).toEqual([null, null, null]);
});

test('a code that returns after 2 seconds is checked again', () => {
  const { tracker } = createTrackerAfterScan('CODE');

  expect(tracker.startCameraScan('CODE', 2000)).toMatchObject({ code: 'CODE' });
});

test('a code whose request got no response keeps its scan id', () => {
  const { tracker, scanId } = createTrackerAfterScan('CODE');

  expect(tracker.startScan('CODE')).toEqual({ code: 'CODE', scanId });
});

test('a code whose request got a response gets a new scan id', () => {
  const { tracker, scanId } = createTrackerAfterScan('CODE');
  tracker.recordResponse('CODE');

  expect(tracker.startScan('CODE')?.scanId).not.toBe(scanId);
});
