import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../../services/context';
import type { Microphone } from '../../../services/player';
import type { AppServices } from '../../../services/types';
import { BUFFER_TIMEOUT_MS, useMicrophone } from './useMicrophone';

type BufferListener = Parameters<Microphone['startCapture']>[0];

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderListeningMicrophone() {
  const listeners = new Set<BufferListener>();
  const microphone: Microphone = {
    requestPermission: async () => true,
    hasPermission: async () => true,
    async startCapture(onBuffer) {
      listeners.add(onBuffer);
      return () => listeners.delete(onBuffer);
    },
  };
  const services = { player: { microphone } } as AppServices;
  const hook = renderHook((isEnabled: boolean) => useMicrophone(isEnabled, () => {}), {
    initialProps: true,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const emitBuffer = () =>
    act(() => listeners.forEach((listener) => listener(new Float32Array(1), 48_000)));

  await advanceTime(0);
  emitBuffer();
  return { ...hook, listeners, emitBuffer };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [BUFFER_TIMEOUT_MS - 1, 'listening'],
  [BUFFER_TIMEOUT_MS, 'failed'],
])('%i ms after the last buffer the status is %s', async (durationMs, expected) => {
  const { result } = await renderListeningMicrophone();

  await advanceTime(durationMs);

  expect(result.current.status).toBe(expected);
});

test('a retry replaces a capture that has ended', async () => {
  const { result, listeners, emitBuffer } = await renderListeningMicrophone();
  listeners.clear();
  await advanceTime(BUFFER_TIMEOUT_MS);

  await act(async () => result.current.retryCapture());
  emitBuffer();

  expect(result.current.status).toBe('listening');
});

test('disabling stops the capture without reporting a failure', async () => {
  const { result, rerender, listeners } = await renderListeningMicrophone();

  rerender(false);
  await advanceTime(BUFFER_TIMEOUT_MS);

  expect([listeners.size, result.current.status]).toEqual([0, 'listening']);
});
