import {getLesson} from '../../../content';
import {LESSONS_PER_LAND} from '../../../domain/course';
import {
  launchAtLesson,
  listKeys,
  startPlaying,
  tapSong,
  tapThroughTheory,
} from '../../../test/e2e/lessonSteps';
import storedDataV1 from '../../../test/fixtures/storedDataV1.json';
import {scene} from '../scene';

scene('collections without a plan', async ({app, capture}) => {
  const {t, page} = app;
  await app.launchAsChild({family: [{name: 'Mai', passedLessonCount: 16}]});
  await app.tap(t('map.songs'));
  await capture('songs');
  await app.tap(t('songs.more'));
  await capture('songs-scrolled');
  await page.mouse.wheel(0, 5000);
  await capture('songs-end');
  await tapSong(app, 19);
  await capture('songs-ask-grown-up');
  await app.tap(t('common.okay'));
  await app.tap(t('common.back'));
  await app.tap(t('map.stickers'));
  await capture('stickers');
  await app.tap(t('common.characters.la'));
  await capture('stickers-paid');
});

scene('collections with a plan', async ({app, capture}) => {
  const {t} = app;
  await app.launchAsChild({
    family: [{name: 'Mai', passedLessonCount: 100}],
    plan: 'lifetime',
  });
  await app.tap(t('map.stickers'));
  await capture('stickers-newest-page');
  await app.tap(t('common.characters.mi'));
  await capture('stickers-full-page');
});

scene('songs with stars and badges', async ({app, capture}) => {
  await app.launchAsChild({
    family: 'empty',
    storedEntries: storedDataV1,
    plan: 'yearly',
  });
  await app.tap(app.t('map.songs'));
  await capture('songs-played');
});

const LAND_ENDINGS = [
  {name: 'land-complete-no-plan', landId: 1, plan: 'none'},
  {name: 'land-complete', landId: 5, plan: 'lifetime'},
  {name: 'course-complete', landId: 7, plan: 'lifetime'},
] as const;

for (const {name, landId, plan} of LAND_ENDINGS) {
  scene(name, async ({app, capture}) => {
    const {t} = app;
    const lesson = getLesson(landId * LESSONS_PER_LAND);
    await launchAtLesson(app, lesson.id, {plan});
    await tapThroughTheory(app, lesson.id);
    await startPlaying(app);
    await app.playKeys(listKeys(lesson));
    await app.tap(t('result.actions.next'));
    await app.getControl(t('landComplete.map')).waitFor();
    await capture(name);
  });
}
