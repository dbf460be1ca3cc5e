import {SONGS} from '../../content';
import {getLessonId, LESSONS_PER_STAGE} from '../../domain/course';
import {selectHand, type Piece} from '../../domain/music/piece';
import {listHandNotes} from './analysis';
import {listReadingItems} from './items';
import {checkHandOrder} from './musicalRules';
import {findPositions} from './positions';
import {checkMeasureSums, checkRange} from './readingRules';
import {isTaught} from './syllabus';

function listUntaughtItems(piece: Piece, stageId: number): string[] {
  const lessonId = getLessonId(stageId, LESSONS_PER_STAGE);
  return listReadingItems(piece).filter(item => !isTaught(item, lessonId));
}

describe('the song catalog', () => {
  it('has 19 songs, 8 of them Vietnamese', () => {
    expect(SONGS).toHaveLength(19);
    expect(
      SONGS.filter(song => song.origin.en.includes('folk song')),
    ).toHaveLength(8);
  });

  it('makes the first four songs free', () => {
    expect(SONGS.filter(song => song.isFree).map(song => song.id)).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it("keeps the free melodies in the first land's right-hand position", () => {
    const notes = SONGS.filter(song => song.isFree).flatMap(song =>
      listHandNotes(song, 'right'),
    );
    expect(findPositions(notes, 1).map(position => position.name)).toEqual([
      'RC',
    ]);
  });
});

describe.each(SONGS)('song $id', song => {
  it('has a melody and a left-hand part in full measures', () => {
    expect(song.hands).toBe('both');
    expect(checkMeasureSums(song)).toEqual([]);
  });

  it('spans at most 16 white keys', () => {
    expect(checkRange(song)).toEqual([]);
  });

  it('keeps the left hand below the melody', () => {
    expect(checkHandOrder(song)).toEqual([]);
  });

  it('uses nothing in the melody before melodyStageId teaches it', () => {
    expect(
      listUntaughtItems(selectHand(song, 'right'), song.melodyStageId),
    ).toEqual([]);
  });

  it('uses nothing in either hand before leftHandStageId teaches it', () => {
    expect(listUntaughtItems(song, song.leftHandStageId)).toEqual([]);
  });
});
