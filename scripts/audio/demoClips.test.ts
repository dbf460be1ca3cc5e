import {listDemoNotes} from './demoClips';

const PIECE = {
  tempoBpm: 120,
  hands: 'both',
  beatsPerMeasure: 4,
  pickupBeats: 1,
  notes: [
    {midi: 67, startBeat: 0, durationBeats: 1, hand: 'right'},
    {midi: 48, startBeat: 1, durationBeats: 2, hand: 'left'},
    {midi: 72, startBeat: 1, durationBeats: 2, hand: 'right'},
  ],
};

it('puts beat 0 at time 0', () => {
  expect(listDemoNotes(PIECE).map(note => note.startSeconds)).toEqual([
    0, 0.5, 0.5,
  ]);
});

it('plays the melody louder than its accompaniment', () => {
  const [, accompaniment, melody] = listDemoNotes(PIECE);
  expect(melody.gain).toBeGreaterThan(accompaniment.gain);
});
