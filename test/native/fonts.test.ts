import {readFileSync} from 'node:fs';
import path from 'node:path';
import {FONTS, LINE_HEIGHT_RATIO} from '../../config/theme';
import {PROJECT_ROOT} from './projectFiles';

/** Returns the font's own line height in em. fontkit is an ES module, which Jest does not load. */
function readLineHeight(fontFamily) {
  const font = readFileSync(
    path.join(PROJECT_ROOT, 'assets/fonts', `${fontFamily}.ttf`),
  );
  const readField = (tableTag, fieldOffset) =>
    font.readInt16BE(
      font.readUInt32BE(font.indexOf(tableTag) + 8) + fieldOffset,
    );
  const ascender = readField('hhea', 4);
  const descender = readField('hhea', 6);
  const lineGap = readField('hhea', 8);
  const unitsPerEm = readField('head', 18);
  return (ascender - descender + lineGap) / unitsPerEm;
}

// iOS takes any excess from the top of the line, which raises the text and clips "ẫ" and "Ấ".
it.each(Object.values(FONTS))('%s fits LINE_HEIGHT_RATIO', fontFamily => {
  expect(readLineHeight(fontFamily)).toBeLessThanOrEqual(LINE_HEIGHT_RATIO);
});
