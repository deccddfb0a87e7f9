import type { RecordingProgress } from '../../src/services/device';
import { convertDecibelsToLevel } from '../../src/services/device/audioLevel';
import { SAMPLE_RECORDINGS, type Sample } from '../samples';
import { showSystemDialog } from './showSystemDialog';

const PROGRESS_INTERVAL_MS = 100;

interface Capture {
  node: AudioNode;
  stop(): Promise<Blob>;
}

const captureMicrophone = async (context: AudioContext): Promise<Capture> => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const mediaRecorder = new MediaRecorder(stream);
  const recording = new Promise<Blob>(resolve => {
    mediaRecorder.ondataavailable = event => resolve(event.data);
  });
  mediaRecorder.start();
  return {
    node: context.createMediaStreamSource(stream),
    stop() {
      mediaRecorder.stop();
      stream.getTracks().forEach(track => track.stop());
      return recording;
    },
  };
};

/** The result is the whole sample, however early the recording stops. */
const captureSample = async (context: AudioContext, sample: Sample): Promise<Capture> => {
  const blob = await (await fetch(sample.url)).blob();
  const buffer = await context.decodeAudioData(await blob.arrayBuffer());
  const node = new AudioBufferSourceNode(context, { buffer, loop: true });
  node.start();
  return { node, stop: async () => blob };
};

const chooseSample = () =>
  showSystemDialog<Sample>('Microphone', close => (
    <>
      <button onClick={() => close(null)}>This computer’s microphone</button>
      {SAMPLE_RECORDINGS.map(sample => (
        <button key={sample.fileName} onClick={() => close(sample)}>
          {sample.label}
        </button>
      ))}
    </>
  ));

const measureLevel = (analyser: AnalyserNode): number => {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return convertDecibelsToLevel(10 * Math.log10(power));
};

/** Resolves to the function that stops the recording. */
export const startBrowserRecording = async (
  onProgress: (progress: RecordingProgress) => void,
): Promise<() => Promise<Blob>> => {
  const sample = await chooseSample();
  const context = new AudioContext();
  const capture = await (sample ? captureSample(context, sample) : captureMicrophone(context));
  const analyser = context.createAnalyser();
  capture.node.connect(analyser);
  const startTime = Date.now();
  const timer = setInterval(
    () => onProgress({ durationMs: Date.now() - startTime, level: measureLevel(analyser) }),
    PROGRESS_INTERVAL_MS,
  );
  return async () => {
    clearInterval(timer);
    const blob = await capture.stop();
    await context.close();
    return blob;
  };
};
