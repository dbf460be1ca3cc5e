import {expect} from '@playwright/test';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getLesson} from '../../content';
import {encodeWav} from '../audio/encodeWav';
import {createPinkNoise} from '../audio/noise';
import {renderPiece} from '../audio/renderNotes';
import {mixInto, scaleToRms} from '../audio/signal';
import {createSeededRandom} from '../seededRandom';
import {BROWSER_SETUP, CHROMIUM_ARGUMENTS} from './browserSetup';
import {test} from './fixtures';
import {launchAtLesson, tapThroughTheory} from './lessonSteps';
import type {PreviewDriver} from './previewDriver';

const AUDIO_PATH = path.join(__dirname, '../../build/e2e-audio/piano.wav');
const SAMPLE_RATE = 48_000;
const LEAD_IN_SECONDS = 1.5;
const ROOM_NOISE_RMS = 0.0005;
/** Chromium loops the file, so a note lost on a busy machine comes round again within this time. */
const LESSON_TIMEOUT_MS = 100_000;

test.describe.configure({timeout: 2 * LESSON_TIMEOUT_MS});
test.use({
  actionTimeout: 30_000,
  permissions: ['microphone'],
  launchOptions: {
    ...BROWSER_SETUP.use.launchOptions,
    args: [
      ...CHROMIUM_ARGUMENTS,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${AUDIO_PATH}`,
    ],
  },
});

/** Chromium reads the file from its start each time that a capture opens. */
function writeLessonAudio(lessonId: number) {
  const performance = renderPiece(getLesson(lessonId), {
    sampleRate: SAMPLE_RATE,
  });
  const leadInLength = LEAD_IN_SECONDS * SAMPLE_RATE;
  const noise = createPinkNoise(
    createSeededRandom(1),
    leadInLength + performance.length,
  );
  const samples = scaleToRms(noise, ROOM_NOISE_RMS);
  mixInto(samples, performance, leadInLength);
  mkdirSync(path.dirname(AUDIO_PATH), {recursive: true});
  writeFileSync(AUDIO_PATH, encodeWav({samples, sampleRate: SAMPLE_RATE}));
}

/** The audio alone finds the starting key and then plays the lesson. */
async function playLessonByMicrophone(app: PreviewDriver, lessonId: number) {
  writeLessonAudio(lessonId);
  await launchAtLesson(app, lessonId, {
    family: [
      {name: 'Mai', inputPreference: 'mic', passedLessonCount: lessonId - 1},
    ],
  });
  await tapThroughTheory(app, lessonId);
  await app.tap(app.t('lesson.myTurn'));
  await app
    .getControl(app.t('result.actions.retry'))
    .waitFor({timeout: LESSON_TIMEOUT_MS});
}

test('earns three stars in lesson 1 from piano audio', async ({app, page}) => {
  await playLessonByMicrophone(app, 1);
  await expect(page.getByRole('img', {name: '3 stars'})).toBeVisible();
});

// The score is not asserted: after one lost note, the rest of that loop counts as misses.
test('finishes a lesson with chords from piano audio', async ({app, page}) => {
  const lessonId = 141;
  const noteCount = getLesson(lessonId).notes.length;
  await playLessonByMicrophone(app, lessonId);
  await expect(
    page.getByLabel(new RegExp(`^${noteCount} of \\d+ presses right$`)),
  ).toBeVisible();
});

test('names the note in the microphone test', async ({app, page}) => {
  writeLessonAudio(1);
  await app.launchAsChild();
  await app.openParentArea();
  await app.tap(app.t('parentsHome.links.InputDevice'));
  await app.tap(app.t('inputDevice.choices.mic.title'));
  await expect(page.getByText('Middle C')).toBeVisible();
  await expect(page.getByText('The piano is in tune')).toBeVisible();
});
