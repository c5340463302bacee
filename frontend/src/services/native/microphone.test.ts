import { openAudioOutput } from './audioOutput';
import { microphone } from './microphone';

const mockEvents: string[] = [];

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync() {}, deactivateKeepAwake() {} }));
jest.mock('react-native-audio-api', () => ({
  AudioContext: class {
    resume = async () => {};
    close = async () => {};
    suspend = async () => mockEvents.push('output suspended');
  },
  AudioManager: {
    addSystemEventListener: () => ({ remove() {} }),
    observeAudioInterruptions() {},
  },
}));
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioStream: class {
      addListener = () => {};
      start = async () => mockEvents.push('capture started');
    },
  },
}));

beforeEach(() => {
  mockEvents.length = 0;
});

test('a running output is suspended before the capture starts', async () => {
  const output = openAudioOutput(44_100, () => {});
  await output.activate();

  await microphone.startCapture(() => {});
  await output.close();

  expect(mockEvents).toEqual(['output suspended', 'capture started']);
});

test('a closed output is not suspended, which would reject', async () => {
  await openAudioOutput(44_100, () => {}).close();

  await microphone.startCapture(() => {});

  expect(mockEvents).toEqual(['capture started']);
});
