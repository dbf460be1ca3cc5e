import {LESSONS, SONGS} from '../../content';
import {getLessonDemoClipId, getSongDemoClipId} from '../../content/clipIds';
import {
  getBeatDurationMs,
  selectHand,
  type Note,
  type Piece,
} from '../../domain/music/piece';
import {CLIP_LOUDNESS_LUFS, type Clip, type Encoding} from './clip';
import {mixLayers} from './mixer';
import {renderPianoNotes, type PianoNote} from './piano';

/** Increase it after changing how demos are rendered. */
const RECIPE_VERSION = 1;
const ENCODING: Encoding = {
  sampleRate: 16_000,
  kilobitsPerSecond: 32,
  loudnessLufs: CLIP_LOUDNESS_LUFS,
};
/** 3 dB below the melody. */
const ACCOMPANIMENT_GAIN = 0.7;
/** A note on a measure's first beat is 1 dB louder, so the meter can be heard. */
const DOWNBEAT_GAIN = 1.12;
/** A key rises this long before its written end, which separates repeated notes. */
const KEY_LIFT_SECONDS = 0.04;

/** The melody is the top note of the right hand, or of the left hand when it plays alone. */
function isMelodyNote(note: Note, piece: Piece): boolean {
  const isMelodyHand = piece.hands !== 'both' || note.hand === 'right';
  return (
    isMelodyHand &&
    !piece.notes.some(
      other => other.startBeat === note.startBeat && other.midi > note.midi,
    )
  );
}

/** Returns the piece's notes in seconds, with beat 0 at time 0. */
export function listDemoNotes(piece: Piece): PianoNote[] {
  const beatSeconds = getBeatDurationMs(piece.tempoBpm) / 1000;
  return piece.notes.map(note => {
    const isDownbeat =
      (note.startBeat - piece.pickupBeats) % piece.beatsPerMeasure === 0;
    return {
      midi: note.midi,
      startSeconds: note.startBeat * beatSeconds,
      holdSeconds: note.durationBeats * beatSeconds - KEY_LIFT_SECONDS,
      gain:
        (isMelodyNote(note, piece) ? 1 : ACCOMPANIMENT_GAIN) *
        (isDownbeat ? DOWNBEAT_GAIN : 1),
    };
  });
}

function defineDemoClip(id: string, piece: Piece): Clip {
  const notes = listDemoNotes(piece);
  return {
    id,
    source: [
      piece.tempoBpm,
      piece.notes.map(note => [note.midi, note.startBeat, note.durationBeats]),
    ],
    recipe: [RECIPE_VERSION, notes],
    encoding: ENCODING,
    renderSamples: async () => mixLayers(await renderPianoNotes(notes)),
  };
}

export function listDemoClips(): Clip[] {
  return [
    ...LESSONS.map(lesson =>
      defineDemoClip(getLessonDemoClipId(lesson.id), lesson),
    ),
    ...SONGS.flatMap(song => [
      defineDemoClip(
        getSongDemoClipId(song.id, 'right'),
        selectHand(song, 'right'),
      ),
      defineDemoClip(getSongDemoClipId(song.id, 'both'), song),
    ]),
  ];
}
