import { clamp } from 'es-toolkit/math';
import wavefile from 'wavefile';
import { SAMPLE_RATE } from '../asr/decodeAudio.js';

const MAX_INT16 = 2 ** 15 - 1;

/** Returns mono float `samples` at SAMPLE_RATE as the bytes of a 16-bit WAV file. */
export const encodeWav = (samples) => {
  const pcmSamples = new Int16Array(samples.map((sample) => clamp(sample, -1, 1) * MAX_INT16));
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', pcmSamples);
  return wav.toBuffer();
};
