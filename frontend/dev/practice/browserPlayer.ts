import type { Microphone, PlayerServices } from '../../src/services/player';

const CAPTURE_FRAME_COUNT = 4096;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

const microphone: Microphone = {
  requestPermission: () =>
    openMicrophone()
      .then(closeMicrophone)
      .then(
        () => true,
        () => false,
      ),

  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',

  async startCapture(onBuffer) {
    const stream = await openMicrophone();
    const context = new AudioContext();
    const processor = context.createScriptProcessor(CAPTURE_FRAME_COUNT, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onBuffer(inputBuffer.getChannelData(0), inputBuffer.sampleRate);
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    return () => {
      closeMicrophone(stream);
      void context.close();
    };
  },
};

async function downloadText(fileName: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = fileName;
  link.click();
}

export const browserPlayerServices: PlayerServices = {
  openAudioOutput(sampleRate) {
    const context = new AudioContext({ sampleRate });
    return {
      context,
      activate: () => context.resume(),
      deactivate: () => context.suspend(),
      close: () => context.close(),
    };
  },
  microphone,
  shareText: downloadText,
  // A page cannot print to a file, so the browser downloads the document that a phone would print.
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, 'text/html', html),
};
