// expo-audio's recorder, with the platform differences of its Swift and Kotlin implementations.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { createNativeFunction } from '../appProcess';
import { addNativeListener, assertDiskSpace, deviceState, nativeEvents } from '../deviceState';
import { getFixturePath } from '../samples';

const FRAMES_PER_SECOND = 22050 / 1024;
const PARTIAL_FRAME_LENGTH = 9;

const isAndroid = Platform.OS === 'android';

// Loops the sample meeting. The result ends mid-frame, as a file does when the app is killed.
const readMicrophoneAudio = (seconds) => {
  const audio = fs.readFileSync(getFixturePath('meeting.aac'));
  let length = 0;
  for (let frameIndex = 0; frameIndex < seconds * FRAMES_PER_SECOND; frameIndex += 1) {
    length += (audio.readUIntBE((length % audio.length) + 3, 3) >> 5) & 0x1fff;
  }
  return Buffer.alloc(length + PARTIAL_FRAME_LENGTH, audio);
};

export class AudioRecorder {
  state = 'idle';
  durationSeconds = 0;
  remainingSeconds = Infinity;

  constructor() {
    deviceState.recorder = this;
  }

  get isRecording() {
    return this.state === 'recording' && !this.isInterrupted;
  }

  addListener = addNativeListener;

  prepareToRecordAsync = createNativeFunction((options) => {
    const { audioMode, permissions } = deviceState;
    if (permissions.microphone !== 'granted') throw new Error('Missing microphone permission');
    if (
      isAndroid &&
      audioMode.allowsBackgroundRecording &&
      permissions.notifications !== 'granted'
    ) {
      throw new Error('Background recording requires the notification permission');
    }
    assertDiskSpace();
    this.options = options;
    this.filePath = path.join(
      options.directory === 'document' ? deviceState.documentDirectory : deviceState.cacheDirectory,
      isAndroid ? 'Audio' : 'ExpoAudio',
      `recording-${randomUUID()}${options.extension}`,
    );
    fs.mkdirSync(path.dirname(this.filePath), { recursive: true });
    fs.writeFileSync(this.filePath, '');
    this.uri = pathToFileURL(this.filePath).href;
    this.state = 'prepared';
  });

  record({ forDuration = Infinity } = {}) {
    if (!isAndroid && !deviceState.audioMode.allowsRecording) {
      throw new Error('The audio mode does not allow recording');
    }
    if (isAndroid && this.state === 'recording') throw new Error('IllegalStateException');
    if (this.state === 'stopped') return;
    this.remainingSeconds = forDuration;
    this.state = 'recording';
  }

  pause() {
    if (this.state === 'recording') this.state = 'paused';
    else if (isAndroid) throw new Error('IllegalStateException');
  }

  stop = createNativeFunction(() => this.finish());

  release() {
    this.isReleased = true;
  }

  getStatus() {
    if (this.isReleased) throw new Error('The recorder has been released');
    return {
      canRecord: !['idle', 'stopped'].includes(this.state),
      isRecording: this.state === 'recording',
      durationMillis: this.state === 'stopped' ? 0 : this.durationSeconds * 1000,
      metering: this.state === 'recording' ? -20 : undefined,
    };
  }

  /** Also simulates a stop by the system, such as the Stop action of Android's notification. */
  finish() {
    this.state = 'stopped';
    nativeEvents.emit('recordingStatusUpdate', { isFinished: true, hasError: false });
  }

  /** Android keeps its recording state after an error. */
  reportError() {
    if (!isAndroid) this.state = 'stopped';
    nativeEvents.emit('recordingStatusUpdate', { isFinished: true, hasError: true });
  }

  receiveAudio(seconds) {
    if (this.state === 'recording') {
      this.durationSeconds += Math.min(seconds, this.remainingSeconds);
      fs.writeFileSync(this.filePath, readMicrophoneAudio(this.durationSeconds));
    }
    // The forDuration timer keeps running during a pause.
    this.remainingSeconds -= seconds;
    if (this.remainingSeconds <= 0) this.finish();
  }

  /** Pauses without an event, and later resumes any paused recorder, even one the user paused. */
  handleInterruption(isInterrupted) {
    this.isInterrupted = isInterrupted;
    if (isInterrupted && this.state === 'recording') this.state = 'paused';
    else if (!isInterrupted && this.state === 'paused') this.state = 'recording';
  }

  handleAppState(appState) {
    if (!deviceState.audioMode.allowsBackgroundRecording) {
      this.handleInterruption(appState === 'background');
    }
  }
}
