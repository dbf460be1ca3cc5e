import {LESSONS, SONGS, STICKERS} from '../content';
import {getPieceAccess, getPlayablePiece} from '../content/pieces';
import {STANDARD_MODE} from '../domain/play/playMode';
import {applyPress, createPlayRun, getOutcome} from '../domain/play/playRun';
import {getExpectedNotes, isSessionComplete} from '../domain/play/playSession';
import {isStickerEarned} from '../domain/progress/stickerAwards';
import {recordRun} from '../screens/lesson/play/recordRun';
import {createAppStore} from '../store/createAppStore';
import {selectAccessContext} from '../store/selectors';
import {createTestDevice} from './testDevice';

const LIFETIME = {active: true, productType: 'lifetime', expiresAt: null};

/** Returns a new child, who plays the lit keys of any piece that the rules open, through the screen input source. */
function createPlayer({hasPlan}) {
  const device = createTestDevice({children: [{name: 'Mai'}]});
  const store = createAppStore(device);
  store.getState().selectProfile(store.getState().profiles[0].id);
  if (hasPlan) {
    store.getState().applyEntitlement(LIFETIME);
  }

  function playIfOpen(pieceRef) {
    if (
      getPieceAccess(pieceRef, selectAccessContext(store.getState())) !== 'open'
    ) {
      return;
    }
    let run = createPlayRun(getPlayablePiece(pieceRef).piece, STANDARD_MODE);
    const unsubscribe = device.inputs.screen.subscribe({
      onNoteOn: event => (run = applyPress(run, event)),
    });
    while (!isSessionComplete(run.session)) {
      const [midi] = getExpectedNotes(run.session);
      device.inputs.screen.pressKey(midi);
      device.inputs.screen.releaseKey(midi);
    }
    unsubscribe();
    recordRun(store.getState(), pieceRef, getOutcome(run), run.session);
  }

  const getProgress = () => store.getState().progress;
  const countThreeStars = kind =>
    Object.values(getProgress()[kind]).filter(
      progress => progress.bestStars === 3,
    ).length;
  return {playIfOpen, getProgress, countThreeStars};
}

it.each([
  ['with a plan', 210, 56, true],
  ['without a plan', 30, 8, false],
])(
  'playing the course in order %s ends with %i lessons at 3 stars and %i stickers',
  (_name, lessonCount, stickerCount, hasPlan) => {
    const player = createPlayer({hasPlan});
    LESSONS.forEach(({id}) => player.playIfOpen({kind: 'lesson', id}));
    expect({
      lessonCount: player.countThreeStars('lesson'),
      stickerCount: STICKERS.filter(sticker =>
        isStickerEarned(sticker, player.getProgress().lesson),
      ).length,
    }).toEqual({lessonCount, stickerCount});
  },
);

it.each(['right', 'both'])(
  'every song plays to 3 stars with hands "%s"',
  hands => {
    const player = createPlayer({hasPlan: true});
    SONGS.forEach(({id}) => player.playIfOpen({kind: 'song', id, hands}));
    expect(player.countThreeStars('song')).toBe(19);
  },
);

it('opens four songs without a plan', () => {
  const player = createPlayer({hasPlan: false});
  SONGS.forEach(({id}) =>
    player.playIfOpen({kind: 'song', id, hands: 'right'}),
  );
  expect(player.countThreeStars('song')).toBe(4);
});
