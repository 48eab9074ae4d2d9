import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  deleteVoiceDraft,
  loadVoiceDraft,
  saveVoiceDraft,
  type StoredFile,
} from '../../database/attachment-queries';
import { findKnownMessageIds } from '../../database/message-reads';
import type { Conversation } from '../../messaging/conversation';
import type { MessageService } from '../../messaging/message-service';
import type { Platform } from '../../platform';
import type { AudioRecording } from '../../platform/media';
import { logRejection } from '../../utils/errors';
import { Mutex } from '../../utils/mutex';
import type { ReadonlyStore } from '../../utils/store';
import type { AttachmentStorage } from '../attachment-storage';
import { encryptBlob } from '../blob-encryption';
import { openFileSource } from '../byte-source';
import { MAX_VOICE_DURATION_MS } from '../limits';
import type { VoicePlayer } from './voice-player';
import { buildWaveform, convertDecibelsToLevel, WAVEFORM_LENGTH } from './waveform';

export interface VoiceRecorderContext {
  platform: Platform;
  storage: AttachmentStorage;
  conversation: Conversation;
  messages: MessageService;
  voicePlayer: VoicePlayer;
  callStore: ReadonlyStore<{ call: object | null }>;
}

export interface VoiceRecorderState {
  status: 'idle' | 'recording' | 'stopped';
  durationMs: number;
  /** The newest WAVEFORM_LENGTH input levels. */
  recentLevels: readonly number[];
  /** Set once a stopped recording is encrypted and stored, so that it survives a restart. */
  draft: StoredFile | null;
}

const IDLE_STATE: VoiceRecorderState = {
  status: 'idle',
  durationMs: 0,
  recentLevels: new Array<number>(WAVEFORM_LENGTH).fill(0),
  draft: null,
};

/** Records one voice note at a time. A stopped recording stays until it is sent or discarded. */
export class VoiceRecorder {
  readonly store = createStore(() => IDLE_STATE);

  private readonly mutex = new Mutex();
  /** The plaintext recording, until it becomes the draft. */
  private recording: AudioRecording | null = null;
  private levels: number[] = [];
  private startTime = 0;

  constructor(private readonly context: VoiceRecorderContext) {
    logRejection('restoreDraft', this.restoreDraft());
  }

  startRecording(): Promise<void> {
    const { platform, voicePlayer, callStore } = this.context;
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().status !== 'idle') return;
      await voicePlayer.pausePlayback();
      // An interruption during the permission prompt found no recording to stop.
      if (callStore.getState().call || platform.appState.getState().status === 'background') return;
      this.levels = [];
      this.recording = await platform.audioRecorder.startRecording((decibels) =>
        this.addLevel(convertDecibelsToLevel(decibels)),
      );
      this.startTime = platform.clock.getMonotonicTime();
      this.store.setState({ status: 'recording' });
    });
  }

  /** Releases the microphone and keeps what was recorded as the draft. */
  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(() => this.saveDraft());
  }

  sendRecording(replyToId?: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.saveDraft();
      const { draft } = this.store.getState();
      if (draft) await this.context.messages.sendAttachment({ ...draft, replyToId });
      await this.deleteDraft();
    });
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.deleteRecording();
      await this.deleteDraft();
    });
  }

  stop(): void {
    const deletion = this.mutex.runExclusive(() => this.deleteRecording());
    logRejection('deleteRecording', deletion);
  }

  private measureDuration(): number {
    return Math.round(this.context.platform.clock.getMonotonicTime() - this.startTime);
  }

  private addLevel(level: number): void {
    const { status, recentLevels } = this.store.getState();
    if (status !== 'recording') return;
    const durationMs = this.measureDuration();
    this.levels.push(level);
    this.store.setState({ durationMs, recentLevels: [...recentLevels.slice(1), level] });
    if (durationMs >= MAX_VOICE_DURATION_MS) logRejection('stopRecording', this.stopRecording());
  }

  private async releaseMicrophone(): Promise<void> {
    if (this.store.getState().status !== 'recording') return;
    this.store.setState({ status: 'stopped', durationMs: this.measureDuration() });
    try {
      await this.recording?.stop();
    } catch (error) {
      // A recorder that fails to stop leaves a file without its index, which no player can read.
      await this.deleteRecording();
      this.store.setState(IDLE_STATE);
      throw error;
    }
  }

  /** After a failure, such as a full disk, the recording remains for the next call. */
  private async saveDraft(): Promise<void> {
    const { platform, storage, conversation } = this.context;
    await this.releaseMicrophone();
    if (!this.recording) return;

    const source = await openFileSource(platform.files, this.recording.path);
    const { reference, path } = await encryptBlob(platform, source);
    const attachment = {
      ...reference,
      name: 'voice',
      mimeType: this.recording.mimeType,
      durationMs: this.store.getState().durationMs,
      waveform: buildWaveform(this.levels),
    };
    const draft: StoredFile = { id: generateUuid(), type: 'voice', attachment };
    await storage.storeBlob(draft.id, path, () =>
      conversation.runTransaction(({ database }) => saveVoiceDraft(database, draft)),
    );
    this.store.setState({ draft });
    await this.deleteRecording();
  }

  private async deleteRecording(): Promise<void> {
    await this.releaseMicrophone();
    const path = this.recording?.path;
    this.recording = null;
    if (path) await this.context.platform.files.deletePath(path);
  }

  private async deleteDraft(): Promise<void> {
    const { storage, conversation, voicePlayer } = this.context;
    const { draft } = this.store.getState();
    this.store.setState(IDLE_STATE);
    if (!draft) return;
    await deleteVoiceDraft(conversation.database);
    await voicePlayer.closeFile(draft.id);
    await storage.deleteIfUnreferenced(draft.id);
  }

  private restoreDraft(): Promise<void> {
    const { database } = this.context.conversation;
    return this.mutex.runExclusive(async () => {
      const draft = await loadVoiceDraft(database);
      if (!draft) return;
      // The app can be killed between queueing a draft's message and deleting the draft.
      const isSent = (await findKnownMessageIds(database, [draft.id])).has(draft.id);
      if (isSent) return deleteVoiceDraft(database);
      const durationMs = draft.attachment.durationMs ?? 0;
      this.store.setState({ status: 'stopped', durationMs, draft });
    });
  }
}
