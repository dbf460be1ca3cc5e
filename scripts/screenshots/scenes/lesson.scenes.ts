import {getLesson} from '../../../content';
import {getBeatDurationMs} from '../../../domain/music/piece';
import {groupIntoSteps} from '../../../domain/play/steps';
import {
  launchAtLesson,
  listKeys,
  startPlaying,
  tapSong,
  tapThroughTheory,
  waitForPlay,
} from '../../../test/e2e/lessonSteps';
import type {PreviewDriver} from '../../../test/e2e/previewDriver';
import {scene} from '../scene';

const WRONG_KEY = 71;
const LATE_NOTE_INDEX = 3;
/** From the tap to the count-in's first tick, with room for a slow render. */
const SAMPLER_LEAD_MS = 200;

async function finishLesson(
  app: PreviewDriver,
  lessonId: number,
  missCount = 0,
) {
  await app.playKeys(new Array(missCount).fill(WRONG_KEY));
  await app.playKeys(listKeys(getLesson(lessonId)));
  await app.getControl(app.t('result.actions.map')).waitFor();
}

function listOpeningKeys(lessonId: number, stepCount: number): number[] {
  const steps = groupIntoSteps(getLesson(lessonId).notes).slice(0, stepCount);
  return steps.flatMap(step => step.notes.map(note => note.midi));
}

/** Chooses the full tempo of a lesson in 3/4, and has the page play it with one late note. */
async function playInTime(app: PreviewDriver, lessonId: number) {
  const {notes, tempoBpm, beatsPerMeasure} = getLesson(lessonId);
  const presses = notes.map(({midi, startBeat}, index) => ({
    midi,
    delayMs:
      (beatsPerMeasure + startBeat + (index === LATE_NOTE_INDEX ? 0.5 : 0)) *
        getBeatDurationMs(tempoBpm) +
      SAMPLER_LEAD_MS,
  }));
  await app
    .getControl(app.t('lesson.tempos.full'))
    .evaluate((button, timedPresses) => {
      const {screen} = window.previewServices.inputs;
      button.addEventListener('click', () => {
        for (const {midi, delayMs} of timedPresses) {
          setTimeout(() => {
            screen.pressKey(midi);
            screen.releaseKey(midi);
          }, delayMs);
        }
      });
    }, presses);
  await app.tap(app.t('lesson.tempos.full'));
}

scene('first lesson', async ({app, capture}) => {
  await launchAtLesson(app, 1);
  await capture('theory');
  await tapThroughTheory(app, 1);
  await capture('demo');
  await startPlaying(app);
  await capture('play-first-lesson');
  await finishLesson(app, 1);
  await capture('result-sticker');
});

scene('hard part', async ({app, capture}) => {
  const {t} = app;
  await launchAtLesson(app, 2);
  await tapThroughTheory(app, 2);
  await startPlaying(app);
  await finishLesson(app, 2, 5);
  await capture('result-failed');
  await startPlaying(app, t('result.actions.retry'));
  await finishLesson(app, 2, 5);
  await capture('result-failed-twice');
  await app.tap(t('lesson.modes.hardPart'));
  await capture('hard-part-demo');
  await startPlaying(app);
  await app.playKeys(listOpeningKeys(2, 3));
  await capture('hard-part-play');
});

scene('rhythm stage', async ({app, capture}) => {
  const {t} = app;
  await launchAtLesson(app, 43);
  await tapThroughTheory(app, 43);
  await startPlaying(app);
  await finishLesson(app, 43, 3);
  await capture('result-modes');
  await app.tap(t('lesson.modes.inTime'));
  await capture('in-time-tempo');
  await playInTime(app, 43);
  await capture('in-time-count-in');
  await app.page.getByTestId('step-mark-late').waitFor();
  await capture('in-time-play');
  await app.getControl(t('result.actions.map')).waitFor({timeout: 60_000});
  await capture('in-time-result');
});

scene('reading', async ({app, capture}) => {
  await launchAtLesson(app, 13, {
    family: [{name: 'Mai', passedLessonCount: 14}],
  });
  await tapThroughTheory(app, 13);
  await startPlaying(app);
  await app.playKeys(listOpeningKeys(13, 2));
  await capture('play-one-hand');
  await app.tap(app.t('pause.pause'));
  await app.tap(app.t('pause.restart'));
  await waitForPlay(app);
  await finishLesson(app, 13);
  await capture('result-new-mode');
  await app.tap(app.t('result.actions.next'));
  await tapThroughTheory(app, 14);
  await startPlaying(app, app.t('lesson.modes.reading'));
  await capture('reading-play');
  await finishLesson(app, 14);
  await capture('reading-result');
  await app.tap(app.t('result.actions.map'));
  await app.tap(app.t('map.playLand', {title: app.t('titles.land1')}));
  await capture('stage-list-badge');
});

scene('both hands', async ({app, capture}) => {
  await launchAtLesson(app, 148, {
    family: [{name: 'Mai', passedLessonCount: 148}],
  });
  await tapThroughTheory(app, 148);
  await capture('demo-both-hands');
  await startPlaying(app, app.t('lesson.modes.left'));
  await capture('one-hand-play');
  await app.playKeys(
    getLesson(148)
      .notes.filter(note => note.hand === 'left')
      .map(note => note.midi),
  );
  await app.getControl(app.t('result.actions.bothHands')).waitFor();
  await capture('one-hand-result');
  await startPlaying(app, app.t('result.actions.bothHands'));
  await capture('play-both-hands');
});

for (const lessonId of [70, 100, 170, 195]) {
  scene(`scenery of lesson ${lessonId}`, async ({app, capture}) => {
    await launchAtLesson(app, lessonId);
    await tapThroughTheory(app, lessonId);
    await startPlaying(app);
    await capture(`play-lesson-${lessonId}`);
    await finishLesson(app, lessonId);
    await capture(`result-lesson-${lessonId}`);
  });
}

scene('real piano', async ({app, capture}) => {
  const {t} = app;
  await launchAtLesson(app, 3, {microphone: 'granted'});
  await tapThroughTheory(app, 3);
  await app.connectPiano();
  await app.tap(t('lesson.myTurn'));
  await capture('starting-key');
  await app.sendMidiBytes([0x90, 55, 80]);
  await capture('starting-key-higher');
  await startPlaying(app, t('lesson.skip'));
  await app.tap(t('pause.pause'));
  await capture('pause');
  await app.tap(t('pause.resume'));
  await app.disconnectPiano();
  await capture('pause-unplugged');
});

scene('microphone denied', async ({app, capture}) => {
  await launchAtLesson(app, 22, {
    microphone: 'denied',
    family: [{name: 'Mai', passedLessonCount: 21, inputPreference: 'mic'}],
  });
  await tapThroughTheory(app, 22);
  await startPlaying(app);
  await capture('play-microphone-denied');
});

scene('song', async ({app, capture}) => {
  await app.launchAsChild({plan: 'lifetime'});
  await app.tap(app.t('map.songs'));
  await tapSong(app, 5);
  await capture('song-intro');
  await app.tap(app.t('lesson.withLeftHand'));
  await capture('song-intro-both-hands');
  await startPlaying(app);
  await capture('song-play');
});
