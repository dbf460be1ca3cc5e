import {getLesson} from '../../../content';
import {isSessionComplete} from '../../../domain/play/playSession';
import {renderNotes, renderPiece} from '../../../test/audio/renderNotes';
import {addReverberation} from '../../../test/audio/room';
import {playFromRecording} from '../../../test/audio/runDetector';
import {createSeededRandom} from '../../../test/seededRandom';

const sampleRate = 16000;
const [C3, G3, C4, D4, E4, F4, G4, C5] = [48, 55, 60, 62, 64, 65, 67, 72];
const FIVE_FINGER_SCALE = [[C4], [D4], [E4], [F4], [G4]];

/** Each step lists its keys, and lasts one beat. */
function createPiece(steps, tempoBpm = 120) {
  const notes = steps.flatMap((keys, startBeat) =>
    keys.map(midi => ({midi, startBeat, durationBeats: 1})),
  );
  return {notes, tempoBpm};
}

function playSteps(
  writtenSteps,
  playedSteps,
  {tempoBpm, detuneCents, tuningOffsetCents} = {},
) {
  const samples = renderPiece(createPiece(playedSteps, tempoBpm), {
    sampleRate,
    detuneCents,
  });
  return playFromRecording(
    createPiece(writtenSteps),
    {samples, sampleRate},
    tuningOffsetCents,
  );
}

it('finishes the first lesson without a miss', () => {
  const lesson = getLesson(1);
  const samples = renderPiece(lesson, {sampleRate});
  const session = playFromRecording(lesson, {samples, sampleRate});
  expect(isSessionComplete(session)).toBe(true);
  expect(session.missCount).toBe(0);
});

it.each([
  ['the same note', [C4], [C4]],
  ['its octave', [C4], [C5]],
  ['its lower octave', [C4], [C3]],
  ['its fifth', [C4], [G4]],
  ['its twelfth', [C3], [G4]],
  ['the same chord', [C4, E4, G4], [C4, E4, G4]],
  ['a note of the chord', [C4, E4, G4], [G4]],
])('does not let one strike satisfy a next step of %s', (_, first, second) => {
  const notes = first.map(midi => ({
    midi,
    onsetSeconds: 0.3,
    durationSeconds: 1,
  }));
  const samples = addReverberation(
    createSeededRandom(1),
    {samples: renderNotes(notes, {sampleRate}), sampleRate},
    {rt60Seconds: 0.8, directToReverberantDb: 0},
  );
  const session = playFromRecording(createPiece([first, second]), {
    samples,
    sampleRate,
  });
  expect(session).toMatchObject({
    stepIndex: 1,
    hitCount: first.length,
    missCount: 0,
  });
});

it('counts each strike of a key that is repeated four times a second', () => {
  const steps = [[E4], [E4], [E4], [E4]];
  expect(playSteps(steps, steps, {tempoBpm: 240})).toMatchObject({
    stepIndex: 4,
    missCount: 0,
  });
});

it('plays both hands together', () => {
  const steps = [[C3, E4], [D4], [G3, D4], [C3, G3, E4]];
  expect(playSteps(steps, steps)).toMatchObject({stepIndex: 4, missCount: 0});
});

it.each([
  ['upwards', [[C4], [E4], [G4]], 100],
  ['downwards', [[G4], [E4], [C4]], 100],
  ['in a quick roll', [[E4], [G4], [C4]], 600],
])(
  'accepts the notes of a chord one at a time, %s',
  (_, playedSteps, tempoBpm) => {
    const session = playSteps([[C4, E4, G4], [C4]], playedSteps, {tempoBpm});
    expect(session).toMatchObject({stepIndex: 1, hitCount: 3, missCount: 0});
  },
);

it('counts one miss for a wrong key and then accepts the right one', () => {
  expect(playSteps([[C4]], [[D4], [C4]])).toMatchObject({
    stepIndex: 1,
    missCount: 1,
  });
});

it.each([-45, 45])('follows a piano that is %i cents off', detuneCents => {
  const session = playSteps(FIVE_FINGER_SCALE, FIVE_FINGER_SCALE, {
    detuneCents,
  });
  expect(session).toMatchObject({stepIndex: 5, missCount: 0});
});

it('still hears a wrong semitone on a piano that is 45 cents flat', () => {
  const session = playSteps([[D4], [E4]], [[D4], [F4]], {detuneCents: -45});
  expect(session).toMatchObject({stepIndex: 1, missCount: 1});
});

it.each([-70, -100])(
  'plays a piano that is %i cents off, given the offset',
  cents => {
    const options = {detuneCents: cents, tuningOffsetCents: cents};
    const session = playSteps(FIVE_FINGER_SCALE, FIVE_FINGER_SCALE, options);
    expect(session).toMatchObject({stepIndex: 5, missCount: 0});
  },
);
