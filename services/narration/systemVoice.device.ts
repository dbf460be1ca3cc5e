import Tts, {type TtsEvents} from '@iternio/react-native-tts';
import {Platform} from 'react-native';
import type {Playback, PlaybackCallbacks} from '../audio/AudioPlayer';
import type {Language} from '../../domain/language';
import type {SystemVoice} from './createNarrationService';

// setDucking and setIgnoreSilentSwitch would reconfigure the iOS audio session, which the app's
// own module owns. Their defaults leave it alone.

/** 0.5 is the normal rate on both platforms. */
const SPEECH_RATE = 0.44;
const START_TIMEOUT_MS = 3000;
/** Far slower than speech. It ends a line whose engine was interrupted and reports nothing. */
const END_TIMEOUT_MS_PER_CHARACTER = 200;
/** After this many failures in a row, lines go straight to their clips. */
const MAX_FAILURE_COUNT = 2;

/** Selects the best installed voice of `language` that needs no network, or rejects. */
async function selectOfflineVoice(language: Language): Promise<void> {
  await Tts.getInitStatus();
  const [voice] = (await Tts.voices())
    .filter(
      candidate =>
        candidate.language.split('-')[0] === language &&
        !candidate.networkConnectionRequired &&
        !candidate.notInstalled,
    )
    .sort((first, second) => second.quality - first.quality);
  if (!voice) {
    throw new Error(`No offline voice is installed for language "${language}"`);
  }
  await Tts.setDefaultVoice(voice.id);
  if (Platform.OS === 'android') {
    // iOS takes the rate with each utterance.
    await Tts.setDefaultRate(SPEECH_RATE);
  }
}

function speakUtterance(
  text: string,
  voiceSelection: Promise<void>,
  callbacks: PlaybackCallbacks,
): Playback {
  let state: 'selectingVoice' | 'queued' | 'speaking' | 'finished' =
    'selectingVoice';
  let timer = setTimeout(
    () => failUtterance('no start event'),
    START_TIMEOUT_MS,
  );

  const utteranceIdPromise = voiceSelection
    .then(() => {
      if (state === 'finished') {
        return null;
      }
      state = 'queued';
      return Tts.speak(text, {rate: SPEECH_RATE});
    })
    .catch(failUtterance);

  // An event can precede the id, and can belong to an utterance that was stopped.
  function addUtteranceListener(eventName: TtsEvents, listener: () => void) {
    return Tts.addEventListener(eventName, async ({utteranceId}) => {
      if (utteranceId === (await utteranceIdPromise) && state !== 'finished') {
        listener();
      }
    });
  }

  // 'tts-cancel' is not used: Android derives the id from the text, so the cancellation of a line
  // would also end its repetition.
  const subscriptions = [
    addUtteranceListener('tts-start', handleStart),
    addUtteranceListener('tts-finish', endUtterance),
  ];
  if (Platform.OS === 'android') {
    // iOS rejects a listener for this event.
    subscriptions.push(
      addUtteranceListener('tts-error', () => failUtterance('error event')),
    );
  }

  function handleStart(): void {
    if (state === 'queued') {
      state = 'speaking';
      clearTimeout(timer);
      timer = setTimeout(
        endUtterance,
        START_TIMEOUT_MS + text.length * END_TIMEOUT_MS_PER_CHARACTER,
      );
      callbacks.onStart?.();
    }
  }

  function stopUtterance(): void {
    if (state === 'queued' || state === 'speaking') {
      // It rejects only when the engine is gone, and then nothing is left to stop.
      Tts.stop().catch(() => {});
    }
    state = 'finished';
    clearTimeout(timer);
    subscriptions.splice(0).forEach(subscription => subscription.remove());
  }

  function endUtterance(): void {
    if (state === 'speaking') {
      stopUtterance();
      callbacks.onEnd?.();
    }
  }

  function failUtterance(reason: unknown): void {
    if (state !== 'finished') {
      stopUtterance();
      callbacks.onError(new Error(`Speech synthesis failed: ${reason}`));
    }
  }

  return {stop: stopUtterance};
}

/** The engine has one default voice, so create this for one language only. */
export function createSystemVoice(language: Language): SystemVoice {
  let voiceSelection: Promise<void> | null = null;
  let failureCount = 0;
  return (text, callbacks) => {
    // Selected again after a failure: a restarted engine returns to its default voice.
    voiceSelection ??=
      failureCount < MAX_FAILURE_COUNT
        ? selectOfflineVoice(language)
        : Promise.reject(new Error(`failureCount is ${failureCount}`));
    return speakUtterance(text, voiceSelection, {
      onStart: callbacks.onStart,
      onEnd() {
        failureCount = 0;
        callbacks.onEnd?.();
      },
      onError(error) {
        failureCount += 1;
        voiceSelection = null;
        callbacks.onError(error);
      },
    });
  };
}
