import {
  getLand,
  getLesson,
  getSong,
  getStage,
  LANDS,
  LESSONS,
  SONGS,
  STAGES,
} from '.';
import {CHARACTER_KEYS} from '../domain/characters';

describe.each([
  {kind: 'land', items: LANDS, getItem: getLand},
  {kind: 'stage', items: STAGES, getItem: getStage},
  {kind: 'lesson', items: LESSONS, getItem: getLesson},
  {kind: 'song', items: SONGS, getItem: getSong},
])('$kind content', ({kind, items, getItem}) => {
  it('is found by id', () => {
    expect(items.filter(item => getItem(item.id) !== item)).toEqual([]);
  });

  it.each([0, -1, 1.5, NaN, items.length + 1])('rejects id %p', id => {
    expect(() => getItem(id)).toThrow(`${kind} id ${id} is outside`);
  });

  it('derives titleKey from id', () => {
    expect(items.map(item => item.titleKey)).toEqual(
      items.map(item => `titles.${kind}${item.id}`),
    );
  });

  it('has trimmed, precomposed titles in both languages', () => {
    const titles = items.flatMap(({title}) => [title.en, title.vi]);
    expect(
      titles.filter(title => !title || title !== title.trim().normalize('NFC')),
    ).toEqual([]);
  });
});

describe('lands', () => {
  it('follow the characters in scale order', () => {
    expect(LANDS.map(land => land.characterKey)).toEqual(CHARACTER_KEYS);
  });

  it('are paid from the second on', () => {
    expect(LANDS.filter(land => land.isFree)).toEqual([getLand(1)]);
  });

  it('hold three consecutive stages each', () => {
    expect(STAGES.map(stage => stage.landId)).toEqual(
      LANDS.flatMap(({id}) => [id, id, id]),
    );
  });
});
