import {getLesson, getSong} from '../../content';
import type {PreviewOptions} from '../../dev/previewOptions';
import type {Piece} from '../../domain/music/piece';
import {getLandId} from '../../domain/progress/access';
import {getLessonIntroPages} from '../../content/theory';
import type {PreviewDriver} from './previewDriver';

export function listKeys(piece: Piece): number[] {
  return piece.notes.map(note => note.midi);
}

/** Matches a label that starts with `text`. */
export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?()]/g, '\\$&')}`);
}

/** Taps the island above its centre, where the guide character does not stand in front of it. */
export async function tapLand(app: PreviewDriver, landId: number) {
  const island = app.getControl(matchPrefix(app.t(`titles.land${landId}`)));
  const {width = 0, height = 0} = (await island.boundingBox()) ?? {};
  await island.click({position: {x: width * 0.62, y: height * 0.2}});
}

/** From the lesson's stage list, opens its intro. */
export async function tapLesson(app: PreviewDriver, lessonId: number) {
  await app.tap(
    matchPrefix(
      app.t('map.lesson', {
        id: lessonId,
        title: app.t(getLesson(lessonId).titleKey),
      }),
    ),
  );
}

export async function tapSong(app: PreviewDriver, songId: number) {
  await app.tap(matchPrefix(app.t(getSong(songId).titleKey)));
}

export async function tapThroughTheory(app: PreviewDriver, lessonId: number) {
  for (const page of getLessonIntroPages(lessonId)) {
    await app.page.getByRole('heading', {name: app.t(page.titleKey)}).waitFor();
    await app.tap(app.t('lesson.nextPage'));
  }
}

/** Launches with a child who has a plan and by default has reached the lesson, and opens its intro. */
export async function launchAtLesson(
  app: PreviewDriver,
  lessonId: number,
  options: PreviewOptions = {},
) {
  await app.launchAsChild({
    plan: 'lifetime',
    family: [{name: 'Mai', passedLessonCount: lessonId - 1}],
    ...options,
  });
  await tapLand(app, getLandId(lessonId));
  await tapLesson(app, lessonId);
}

/** From a demo, taps `buttonLabel` and waits until Play takes presses. */
export async function startPlaying(
  app: PreviewDriver,
  buttonLabel: string = app.t('lesson.myTurn'),
) {
  await app.tap(buttonLabel);
  await waitForPlay(app);
}

export async function waitForPlay(app: PreviewDriver) {
  await app.getControl(app.t('pause.pause')).click({trial: true});
}
