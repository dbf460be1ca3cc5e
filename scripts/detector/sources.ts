/** Reads the recordings that the training audio is made of. All come from Debian packages, as does the app's narration. */
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {pickInteger, pickItem, shuffleItems} from '../../domain/random';
import {type Recording} from '../../test/audio/signal';
import {createSeededRandom} from '../../test/seededRandom';

export const WORK_DIRECTORY = path.join(__dirname, '../../build/detector');

const SOURCE_RATE_HZ = 16_000;
const FILES_PER_DIRECTORY = 100;
const SYNTHESIZED_SENTENCE_COUNT = 150;
const VOICE_DIRECTORIES = [
  '/usr/share/asterisk/sounds',
  '/usr/share/klettres',
  '/usr/share/ktuberling/sounds',
  '/usr/share/tuxpaint/stamps/symbols',
  path.join(__dirname, '../../assets/audio/narration'),
];
const EFFECT_DIRECTORIES = ['animals', 'household', 'vehicles'].map(
  name => `/usr/share/tuxpaint/stamps/${name}`,
);
/** Tones and melodies, which are no counterexamples to a note. */
const TONAL_FILE_PATTERN = /beep|tone|silence|jazz|glass|bottle/;
/** Tux Paint's spoken names of its stamps. */
const DESCRIPTION_FILE_PATTERN = /_desc/;

const WORDS_BY_LANGUAGE = {
  en: 'now play the next note with your thumb, well done! can you find middle C? listen and try again. one two three four oh no mummy look I am here la me do so',
  vi: 'bây giờ con hãy chơi nốt tiếp theo bằng ngón cái, giỏi lắm! đô rê mi fa son la si ở đâu nhỉ? nghe và thử lại nào. một hai ba bốn mẹ ơi xem này',
};
const ESPEAK_VARIANTS = ['', '+m3', '+f1', '+f2', '+f3', '+f4', '+f5'];

/** Returns the work directory's file `name`, which `createFile` writes on first use. */
export function getCachedFile(
  name: string,
  createFile: (filePath: string) => void,
): string {
  const filePath = path.join(WORK_DIRECTORY, name);
  if (!existsSync(filePath)) {
    mkdirSync(path.dirname(filePath), {recursive: true});
    createFile(filePath);
  }
  return filePath;
}

/** Decodes the first channel of an audio file with ffmpeg. */
export function readRecording(audioPath: string): Recording {
  const name = path.relative(WORK_DIRECTORY, audioPath).replace(/\W+/g, '-');
  const decodedPath = getCachedFile(`decoded/${name}.f32`, filePath =>
    execFileSync('ffmpeg', [
      ...['-v', 'error', '-i', audioPath, '-af', 'pan=mono|c0=c0'],
      ...['-ar', String(SOURCE_RATE_HZ), '-f', 'f32le', filePath],
    ]),
  );
  const {buffer} = new Uint8Array(readFileSync(decodedPath));
  return {samples: new Float32Array(buffer), sampleRate: SOURCE_RATE_HZ};
}

function readDirectory(directory: string): Recording[] {
  const names = readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(name => /\.(g722|mp3|ogg|wav)$/.test(name))
    .filter(name => !TONAL_FILE_PATTERN.test(name))
    .filter(name => !DESCRIPTION_FILE_PATTERN.test(name))
    .sort();
  return shuffleItems(createSeededRandom(1), names)
    .slice(0, FILES_PER_DIRECTORY)
    .map(name => readRecording(path.join(directory, name)));
}

function synthesizeSentence(index: number): Recording {
  const random = createSeededRandom(index);
  const language = pickItem(random, ['en', 'vi', 'vi'] as const);
  const words = WORDS_BY_LANGUAGE[language].split(' ');
  const text = shuffleItems(random, words).slice(0, 10).join(' ');
  const wavPath = getCachedFile(`speech/${index}.wav`, filePath => {
    if (language === 'en' && random() < 0.6) {
      execFileSync('text2wave', ['-o', filePath], {input: text});
      return;
    }
    execFileSync('espeak-ng', [
      ...['-v', language + pickItem(random, ESPEAK_VARIANTS)],
      ...['-p', String(pickInteger(random, 30, 95))],
      ...['-s', String(pickInteger(random, 110, 180))],
      ...['-w', filePath, text],
    ]);
  });
  return readRecording(wavPath);
}

/** Returns groups of recordings of speech: four of people and two of speech synthesisers. */
export function readVoices(): Recording[][] {
  return [
    ...VOICE_DIRECTORIES.map(readDirectory),
    Array.from({length: SYNTHESIZED_SENTENCE_COUNT}, (_, index) =>
      synthesizeSentence(index),
    ),
  ];
}

/** Returns recordings of animals, tools and machines. */
export function readEffects(): Recording[] {
  return EFFECT_DIRECTORIES.flatMap(readDirectory);
}
