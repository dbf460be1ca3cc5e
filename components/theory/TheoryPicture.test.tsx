import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../config/i18n/createI18n';
import {THEORY_PAGES} from '../../content/theory';
import {LESSONS} from '../../content';
import {parsePitch} from '../../domain/music/notation';
import {findPositions} from '../../test/curriculum/positions';
import {CHORDS} from '../../test/curriculum/syllabus';
import {Keys} from './parts/Keys';
import {THEORY_PICTURES} from './pictures';
import {THEORY_PICTURE_ASPECT_RATIO, TheoryPicture} from './TheoryPicture';

const INCLUDE_HIDDEN = {includeHiddenElements: true};
const imageKeys = THEORY_PAGES.map(page => page.imageKey);

function renderPicture(imageKey, {language = 'en', width = 568} = {}) {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <TheoryPicture imageKey={imageKey} width={width} />
    </I18nextProvider>,
  );
}

/** Returns the lit keys under each hand of the rendered picture, from low to high. */
function listPressedKeys() {
  return screen.UNSAFE_queryAllByType(Keys).flatMap(({props}) =>
    ['right', 'left']
      .filter(hand => props[hand])
      .map(hand =>
        props[hand]
          .split(' ')
          .map((name, index) => ({
            ...parsePitch(name),
            name,
            hand,
            finger: index + 1,
          }))
          .filter(({name}) => props.lit.split(' ').includes(name))
          .sort((first, second) => first.midi - second.midi),
      ),
  );
}

function isCourseFingering(notes) {
  const isInChord = chord =>
    notes.every(
      ({name, finger}) =>
        chord.fingers[chord.name.split('+').indexOf(name)] === `${finger}`,
    );
  const isFifth =
    notes.length === 2 &&
    notes[1].midi - notes[0].midi === 7 &&
    notes[0].finger === 5 &&
    notes[1].finger === 1;
  return (
    findPositions(notes, LESSONS.length).length > 0 ||
    CHORDS.some(isInChord) ||
    isFifth
  );
}

it.each(imageKeys)("draws %s with the course's fingering", imageKey => {
  renderPicture(imageKey);
  expect(screen.getByTestId(imageKey)).not.toBeEmptyElement();
  expect(listPressedKeys().filter(notes => !isCourseFingering(notes))).toEqual(
    [],
  );
});

it('gives every page a picture of its own', () => {
  const descriptions = imageKeys.map(imageKey =>
    JSON.stringify(THEORY_PICTURES[imageKey], (key, value) =>
      key.startsWith('_') ? undefined : value,
    ),
  );
  expect(new Set(descriptions).size).toBe(imageKeys.length);
});

it("names notes in the user's language", () => {
  renderPicture('theoryFindC', {language: 'vi'});
  expect(screen.getByText('Đô', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('keeps its aspect ratio at any width', () => {
  renderPicture('theoryFindC', {width: 900});
  expect(screen.getByTestId('theoryFindC')).toHaveStyle({
    width: 900,
    height: 900 / THEORY_PICTURE_ASPECT_RATIO,
  });
});
