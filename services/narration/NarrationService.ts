import type {NarrationLineId} from '../../content/narration';
import type {Language} from '../../domain/language';
import type {Playback, PlaybackCallbacks} from '../audio/AudioPlayer';

export interface NarrationService {
  /** Speaks one line, and stops the line that was playing without running its callbacks. */
  speak(
    lineId: NarrationLineId,
    language: Language,
    callbacks: PlaybackCallbacks,
  ): Playback;
  isSpeaking(): boolean;
}
