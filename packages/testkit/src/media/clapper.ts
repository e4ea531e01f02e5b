// Runs in Chromium: a clapperboard, and the eye and ear that time it.
const CLAP_EVERY_MS = 2000;
const CLAP_MS = 300;
const LOOK_EVERY_MS = 5;

/** A flash and a tone that begin together. */
export function startClapper(): { microphone: MediaStream; camera: MediaStream } {
  const canvas = Object.assign(document.createElement("canvas"), { width: 320, height: 180 });
  const audio = new AudioContext();
  const output = audio.createMediaStreamDestination();
  const tone = new OscillatorNode(audio);
  const volume = new GainNode(audio);
  tone.connect(volume).connect(output);
  tone.start();
  setInterval(() => {
    const clapping = performance.now() % CLAP_EVERY_MS < CLAP_MS;
    volume.gain.value = clapping ? 0.5 : 0.02;
    const pen = canvas.getContext("2d");
    if (pen) Object.assign(pen, { fillStyle: clapping ? "white" : "black" }).fillRect(0, 0, 320, 180);
  }, 1000 / 15);
  return { microphone: output.stream, camera: canvas.captureStream() };
}

/** Holds each encoded frame back, as a slow encoder or a queue on the uplink does. Call it on a new sender. */
export function delayFrames(sender: RTCRtpSender, ms: number): void {
  const { readable, writable }: ReadableWritablePair = Reflect.get(sender, "createEncodedStreams").call(sender);
  const writer = writable.getWriter();
  void readable.pipeTo(new WritableStream({ write: (frame) => void setTimeout(() => void writer.write(frame), ms) }));
}

async function onset(isOn: () => boolean): Promise<number> {
  for (const state of [false, true]) {
    while (isOn() !== state) await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  return performance.now();
}

/** How many milliseconds the next flash shows after its tone sounds. */
export async function timeClap(picture: HTMLVideoElement, voice: MediaStream): Promise<number> {
  const eye = new OffscreenCanvas(1, 1).getContext("2d", { willReadFrequently: true });
  const audio = new AudioContext();
  const ear = new AnalyserNode(audio, { fftSize: 512 });
  const samples = new Float32Array(ear.fftSize);
  audio.createMediaStreamSource(voice).connect(ear);
  const flashing = (): boolean => {
    eye?.drawImage(picture, 0, 0, 1, 1);
    return (eye?.getImageData(0, 0, 1, 1).data[0] ?? 0) > 128;
  };
  const sounding = (): boolean => {
    ear.getFloatTimeDomainData(samples);
    return Math.max(...samples) > 0.2;
  };
  // Half a period before a flash, the next tone is its own.
  await onset(flashing);
  await new Promise((resolve) => setTimeout(resolve, CLAP_EVERY_MS / 2));
  const [seen, heard] = await Promise.all([onset(flashing), onset(sounding)]);
  await audio.close();
  return seen - heard;
}
