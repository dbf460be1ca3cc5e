/**
 * Usage: tsx scripts/detector/trainClassifier.ts
 *
 * Rewrites the note classifier's weights. docs/microphone.md lists the Debian packages that it needs.
 */
import {execFileSync} from 'node:child_process';
import {appendFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createExampleSource} from './examples';
import {WORK_DIRECTORY} from './sources';

const CLIP_COUNT = 6000;
const CLIPS_PER_PROGRESS_LINE = 100;
const EXAMPLES_PATH = path.join(WORK_DIRECTORY, 'examples.bin');
const FIT_SCRIPT_PATH = path.join(__dirname, 'fitClassifier.py');
const WEIGHTS_PATH = path.join(
  __dirname,
  '../../services/input/microphone/detector/classifierWeights.json',
);

/** Writes one signed byte a value, and returns the length of a row. */
function writeExamples(): number {
  const listExamples = createExampleSource();
  let rowLength = 0;
  let rowCount = 0;
  writeFileSync(EXAMPLES_PATH, '');
  for (let seed = 1; seed <= CLIP_COUNT; seed++) {
    const rows = listExamples(seed);
    rowLength = rows[0]?.length ?? rowLength;
    rowCount += rows.length;
    appendFileSync(
      EXAMPLES_PATH,
      Buffer.concat(rows.map(row => Buffer.from(row))),
    );
    if (seed % CLIPS_PER_PROGRESS_LINE === 0) {
      console.log(`clip ${seed} of ${CLIP_COUNT}: ${rowCount} examples`);
    }
  }
  return rowLength;
}

const rowLength = writeExamples();
execFileSync(
  'python3',
  [FIT_SCRIPT_PATH, String(rowLength), EXAMPLES_PATH, WEIGHTS_PATH],
  {stdio: 'inherit'},
);
execFileSync('npx', ['prettier', '--write', WEIGHTS_PATH], {stdio: 'inherit'});
