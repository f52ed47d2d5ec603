import type { LessonProgressRead } from '../api/generated';
import { advanceProgress } from '../domain/lessonProgress';

/** During playback the position changes once a second, so a killed app loses at most this many seconds. */
const CHANGES_PER_SAVE = 10;

/** Follows the playback of one lesson, and decides when its progress is saved. */
export class ProgressRecorder {
  private unsavedChangeCount = 0;

  constructor(
    private progress: LessonProgressRead,
    private readonly seconds: number,
    private readonly saveProgress: (progress: LessonProgressRead) => void,
  ) {}

  getPosition(): number {
    return this.progress.positionS;
  }

  recordPosition(exactPositionS: number, isPlaying: boolean): void {
    const previous = this.progress;
    const positionS = Math.min(Math.trunc(exactPositionS), this.seconds);
    if (positionS === previous.positionS) return;
    this.progress = {
      ...advanceProgress(previous, { positionS, isPlaying, seconds: this.seconds }),
      watchedAt: new Date().toISOString(),
    };
    this.unsavedChangeCount += 1;
    if (this.unsavedChangeCount >= CHANGES_PER_SAVE || this.progress.done !== previous.done)
      this.saveChanges();
  }

  saveChanges(): void {
    if (this.unsavedChangeCount === 0) return;
    this.unsavedChangeCount = 0;
    this.saveProgress(this.progress);
  }
}
