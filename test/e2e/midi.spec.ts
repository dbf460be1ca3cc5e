import {expect} from '@playwright/test';
import {getLesson} from '../../content';
import {test} from './fixtures';
import {
  launchAtLesson,
  listKeys,
  tapThroughTheory,
  waitForPlay,
} from './lessonSteps';
import type {PreviewDriver} from './previewDriver';

const LESSON_ID = 4;
const KEY_INTERVAL_MS = 60;
const NOTE_ON = 0x90;
const ACTIVE_SENSING = 0xfe;
const VELOCITY = 80;

/** Releases each key as many pianos do: in running status, with velocity 0. */
async function playMidiKeys(app: PreviewDriver, midiNotes: readonly number[]) {
  for (const midi of midiNotes) {
    await app.sendMidiBytes([NOTE_ON, midi, VELOCITY, ACTIVE_SENSING, midi, 0]);
    await app.page.waitForTimeout(KEY_INTERVAL_MS);
  }
}

test('finishes a lesson through Web MIDI, with the piano unplugged midway', async ({
  app,
  page,
}) => {
  const {t} = app;
  const keys = listKeys(getLesson(LESSON_ID));
  await launchAtLesson(app, LESSON_ID);
  await app.connectPiano();
  await tapThroughTheory(app, LESSON_ID);
  await app.tap(t('lesson.myTurn'));
  await app.getControl(t('lesson.skip')).click({trial: true});
  await playMidiKeys(app, keys.slice(0, 1));
  await waitForPlay(app);

  await playMidiKeys(app, keys.slice(0, 5));
  await app.disconnectPiano();
  await expect(page.getByText(t('pause.lost.midi'))).toBeVisible();
  await app.connectPiano();
  await waitForPlay(app);
  await playMidiKeys(app, keys.slice(5));

  const tally = {count: keys.length, total: keys.length};
  await expect(
    page.getByLabel(t('result.correctPresses', tally)),
  ).toBeVisible();
});
