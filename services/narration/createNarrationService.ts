import {getNarrationClipId} from '../../content/clipIds';
import {NARRATION_LINES, type NarrationLineId} from '../../content/narration';
import type {Language} from '../../domain/language';
import type {
  AudioPlayer,
  Playback,
  PlaybackCallbacks,
} from '../audio/AudioPlayer';
import {createExclusivePlayback} from './exclusivePlayback';
import type {NarrationService} from './NarrationService';

/** Speaks `text` with a voice of the phone, under the contract of `AudioPlayer.play`. */
export type SystemVoice = (
  text: string,
  callbacks: PlaybackCallbacks,
) => Playback;

/** A language with a system voice uses it, and falls back to the line's clip when it fails. */
export function createNarrationService(
  audioPlayer: AudioPlayer,
  systemVoices: Partial<Record<Language, SystemVoice>> = {},
): NarrationService {
  const exclusivePlayback = createExclusivePlayback();

  function playLine(
    lineId: NarrationLineId,
    language: Language,
    callbacks: PlaybackCallbacks,
  ): Playback {
    const clipId = getNarrationClipId(lineId, language);
    const speakText = systemVoices[language];
    if (!speakText) {
      return audioPlayer.play(clipId, callbacks);
    }
    let {onStart} = callbacks;
    let playback = speakText(NARRATION_LINES[lineId][language], {
      onStart() {
        onStart = undefined;
        callbacks.onStart?.();
      },
      onEnd: callbacks.onEnd,
      onError() {
        playback = audioPlayer.play(clipId, {...callbacks, onStart});
      },
    });
    return {stop: () => playback.stop()};
  }

  return {
    speak: (lineId, language, callbacks) =>
      exclusivePlayback.play(
        lineCallbacks => playLine(lineId, language, lineCallbacks),
        callbacks,
      ),
    isSpeaking: exclusivePlayback.isActive,
  };
}
