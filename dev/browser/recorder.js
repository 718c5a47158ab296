const CHUNK_INTERVAL_MS = 2000;
const SILENCE_DB = -160;
const DECODING_SAMPLE_RATE = 8000;

const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });

const closeMicrophone = (stream) => stream.getTracks().forEach((track) => track.stop());

const measurePeakDb = (analyser) => {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
};

const prepareRecording = async (mediaFiles) => {
  const audioPath = `recordings/${crypto.randomUUID()}.webm`;
  const stream = await openMicrophone();
  const audioContext = new AudioContext();
  const analyser = audioContext
    .createMediaStreamSource(stream)
    .connect(audioContext.createAnalyser());
  const recorder = new MediaRecorder(stream);

  const chunks = [];
  let savePromise;
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    savePromise = mediaFiles.saveBlob(audioPath, new Blob(chunks, { type: data.type }));
  };

  let completedMs = 0;
  let resumedAt = 0;
  const getDurationMs = () =>
    completedMs + (recorder.state === 'recording' ? performance.now() - resumedAt : 0);

  return {
    audioPath,
    canRecordInBackground: true,

    record: () => {
      completedMs = getDurationMs();
      resumedAt = performance.now();
      if (recorder.state === 'inactive') recorder.start(CHUNK_INTERVAL_MS);
      else recorder.resume();
    },

    pause: () => {
      completedMs = getDurationMs();
      recorder.pause();
    },

    stop: async () => {
      if (recorder.state !== 'inactive') {
        recorder.stop();
        await new Promise((resolve) => recorder.addEventListener('stop', resolve));
      }
      closeMicrophone(stream);
      await Promise.all([savePromise, audioContext.close()]);
    },

    getStatus: () => ({
      state: recorder.state === 'inactive' ? 'stopped' : recorder.state,
      durationMs: getDurationMs(),
      meteringDb: measurePeakDb(analyser),
      isCallActive: false,
    }),
  };
};

export const createBrowserRecorder = (mediaFiles) => ({
  getPermission: async () => {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  requestPermission: async () => {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      return false;
    }
  },

  prepareRecording: () => prepareRecording(mediaFiles),

  // MediaRecorder writes no duration into the file, so it is measured by decoding.
  finalizeRecording: async (audioPath) => {
    const reader = await mediaFiles.openReader(audioPath);
    if (!reader?.size) return null;
    const { buffer } = await reader.read(0, reader.size);
    const { duration } = await new OfflineAudioContext(1, 1, DECODING_SAMPLE_RATE).decodeAudioData(
      buffer,
    );
    return { audioPath, audioDurationSec: Math.max(1, Math.round(duration)) };
  },

  showNotification: async () => {},
});
