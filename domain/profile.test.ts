import {
  findUnusedAvatar,
  getNameError,
  normalizeName,
  parseBirthYear,
} from './profile';

describe('normalizeName', () => {
  it.each([
    ['composes combining accents', 'Ba\u0309o An', 'Bảo An'],
    ['trims and collapses white space', ' \tBảo \u00a0 An\n', 'Bảo An'],
    ['removes invisible characters', '\ufeffMa\u200bi\u200e', 'Mai'],
    ['composes across an invisible character', 'Ba\u200b\u0309o', 'Bảo'],
    ['keeps the joiner inside an emoji', '👩\u200d🚀', '👩\u200d🚀'],
  ])('%s', (_, text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });
});

describe('getNameError', () => {
  it.each(['', '   ', '\u200b', '\u200e\u00ad', '\u200d \u200c', '\u3164'])(
    'reports %j as empty',
    text => {
      expect(getNameError(text)).toBe('empty');
    },
  );

  it('reports 21 characters as too long', () => {
    expect(getNameError('a'.repeat(21))).toBe('tooLong');
  });

  it.each([
    ['one character', 'A'],
    ['20 characters between spaces', ` ${'a'.repeat(20)} `],
    ['20 letters with two combining accents each', 'e\u0323\u0302'.repeat(20)],
    ['20 surrogate pairs', '🎹'.repeat(20)],
  ])('accepts %s', (_, text) => {
    expect(getNameError(text)).toBeNull();
  });
});

describe('parseBirthYear in 2027', () => {
  it.each([
    ['', null],
    ['  ', null],
    [' 2020 ', 2020],
    ['２０２０', 2020],
    ['1927', 1927],
    ['2027', 2027],
  ])('reads %j as %j', (text, expectedYear) => {
    expect(parseBirthYear(text, 2027)).toBe(expectedYear);
  });

  it.each(['1926', '2028', '20', '02020', '2020.0', '2e3', '0x7e4', 'abcd'])(
    'rejects %j',
    text => {
      expect(parseBirthYear(text, 2027)).toBe('invalid');
    },
  );
});

describe('findUnusedAvatar', () => {
  it('starts with Do', () => {
    expect(findUnusedAvatar([])).toBe('do');
  });

  it('returns the first character that no profile has', () => {
    const profiles = [{avatarCharacter: 'do'}, {avatarCharacter: 'mi'}];
    expect(findUnusedAvatar(profiles)).toBe('re');
  });
});
