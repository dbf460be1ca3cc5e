import {PICTURES} from '../../assets/images';
import manifest from '../../assets/images/manifest.json';
import {IMAGE_DIRECTORY} from './paths';
import {hashSource, listGroupedFiles, listPictures} from './pictures';

const pictures = listPictures();
const names = pictures.map(picture => picture.name).sort();

describe('the output of `npm run render-art`', () => {
  it('has one image for each source', () => {
    expect(listGroupedFiles(IMAGE_DIRECTORY, '.png')).toEqual(names);
  });

  it('lists every picture in the index', () => {
    expect(Object.keys(PICTURES).sort()).toEqual(names);
  });

  it('has no outdated picture', () => {
    const outdatedNames = pictures
      .filter(
        ({name, effect, loadSvg}) =>
          manifest[name]?.sourceHash !== hashSource(loadSvg(), effect),
      )
      .map(picture => picture.name);
    expect(outdatedNames).toEqual([]);
  });
});

it('keeps picture names unique as Android resource names', () => {
  const resourceNames = names.map(name =>
    name
      .toLowerCase()
      .replaceAll('/', '_')
      .replace(/[^a-z0-9_]/g, ''),
  );
  expect(resourceNames).toEqual([...new Set(resourceNames)]);
});
