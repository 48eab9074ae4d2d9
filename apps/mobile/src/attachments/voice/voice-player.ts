import { createStore } from 'zustand/vanilla';
import { loadAttachmentMessages, type StoredFile } from '../../database/attachment-queries';
import type { Conversation } from '../../messaging/conversation';
import type { AudioPlayer } from '../../platform/media';
import { logRejection } from '../../utils/errors';
import { Mutex } from '../../utils/mutex';
import type { Unsubscribe } from '../../utils/store';
import type { DecryptedCopies } from '../decrypted-copies';

const SPEEDS = [1, 1.5, 2];

export interface VoicePlayerState {
  /** The note that is playing or paused. */
  file: StoredFile | null;
  isPlaying: boolean;
  positionMs: number;
  speed: number;
}

const IDLE_STATE = { file: null, isPlaying: false, positionMs: 0 };

/** Plays one voice note at a time. It keeps playing when its bubble scrolls out of view. */
export class VoicePlayer {
  readonly store = createStore<VoicePlayerState>(() => ({ ...IDLE_STATE, speed: 1 }));

  private readonly mutex = new Mutex();
  private readonly unsubscribe: Unsubscribe;
  private stopActivePlayback: (() => Promise<void>) | null = null;
  /** Increases with each change, so that the events of a replaced playback can be ignored. */
  private revision = 0;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly copies: DecryptedCopies,
    private readonly conversation: Conversation,
  ) {
    this.unsubscribe = conversation.messagesChanged.subscribe((changedIds) => {
      const id = this.store.getState().file?.id;
      if (id && changedIds.has(id)) logRejection('closeIfRemoved', this.closeIfRemoved(id));
    });
  }

  playFile(file: StoredFile): Promise<void> {
    return this.applyChanges({ ...this.selectFile(file), isPlaying: true });
  }

  pausePlayback(): Promise<void> {
    return this.applyChanges({ isPlaying: false });
  }

  seekTo(file: StoredFile, positionMs: number): Promise<void> {
    return this.applyChanges({ ...this.selectFile(file), positionMs });
  }

  cycleSpeed(): Promise<void> {
    const speed = SPEEDS[SPEEDS.indexOf(this.store.getState().speed) + 1] ?? 1;
    return this.applyChanges({ speed });
  }

  /** Does nothing unless the note `id` is playing or paused. */
  async closeFile(id: string): Promise<void> {
    if (this.store.getState().file?.id === id) await this.applyChanges(IDLE_STATE);
  }

  stop(): void {
    this.unsubscribe();
    logRejection('stopPlayback', this.applyChanges(IDLE_STATE));
  }

  private selectFile(file: StoredFile): Partial<VoicePlayerState> {
    return this.store.getState().file?.id === file.id ? {} : { ...IDLE_STATE, file };
  }

  private async closeIfRemoved(id: string): Promise<void> {
    const [message] = await loadAttachmentMessages(this.conversation.database, [id]);
    if (!message) await this.closeFile(id);
  }

  /** Updates the state at once, then restarts the device's player from it. */
  private applyChanges(changes: Partial<VoicePlayerState>): Promise<void> {
    this.store.setState(changes);
    const revision = ++this.revision;
    const isCurrent = (): boolean => revision === this.revision;
    return this.mutex.runExclusive(async () => {
      const stopPlayback = this.stopActivePlayback;
      this.stopActivePlayback = null;
      await stopPlayback?.();
      if (isCurrent()) await this.startPlayback(isCurrent);
    });
  }

  private async startPlayback(isCurrent: () => boolean): Promise<void> {
    const { file, isPlaying, positionMs, speed } = this.store.getState();
    if (!file || !isPlaying) return;
    const lease = this.copies.acquireCopy(file);
    try {
      const playback = await this.audioPlayer.startPlayback({
        path: await lease.path,
        positionMs,
        speed,
        onProgress: (nextPositionMs) => {
          if (isCurrent()) this.store.setState({ positionMs: nextPositionMs });
        },
        onEnd: () => {
          if (isCurrent()) logRejection('closeFile', this.closeFile(file.id));
        },
      });
      this.stopActivePlayback = () => playback.stop().finally(lease.release);
    } catch (error) {
      lease.release();
      if (isCurrent()) this.store.setState({ isPlaying: false });
      throw error;
    }
  }
}
