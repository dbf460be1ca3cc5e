import {addWeeks} from 'date-fns/addWeeks';
import type {PreviewOptions} from '../../../dev/previewOptions';
import type {PreviewDriver} from '../../../test/e2e/previewDriver';
import {scene} from '../scene';

/** Late in the week, so that the current week's chart has bars and days still to come. */
const SATURDAY = new Date(2027, 0, 9, 16);

async function openParentsHome(app: PreviewDriver, options: PreviewOptions) {
  await app.page.clock.setSystemTime(SATURDAY);
  await app.launchAsChild(options);
  await app.openParentArea();
}

async function scrollToHeading(
  {page}: PreviewDriver,
  name: string,
  block: 'start' | 'end',
) {
  await page
    .getByRole('heading', {name})
    .evaluate((heading, options) => heading.scrollIntoView(options), {block});
}

scene('parent area of a family', async ({app, capture}) => {
  const {t} = app;
  await openParentsHome(app, {family: 'family', plan: 'yearly'});

  await app.tap(t('parentsHome.links.Reminders'));
  await capture('reminders-off');
  await app.tap(t('reminders.switchLabel'));
  await capture('reminders-on');
  await app.page.evaluate(() => {
    window.previewServices.reminders.schedule = () =>
      Promise.reject(new Error('schedule failed'));
  });
  await app.tap(t('report.weekdays.sunday'));
  await capture('reminders-failed');
  await app.page.evaluate(() => {
    window.previewServices.reminders.schedule = () => Promise.resolve();
  });
  await app.tap(t('common.tryAgain'));
  await app.tap(t('common.back'));
  await capture('parents-home');

  await app.tap(t('parentsHome.links.WeeklyReport'));
  await capture('report');
  await app.tap(t('report.previousWeek'));
  await capture('report-earlier-week');
  await scrollToHeading(app, t('report.tipTitle'), 'start');
  await capture('report-insights');
  await app.tap(/^Leo, /);
  await scrollToHeading(app, t('report.chart.title'), 'end');
  await capture('report-first-week');
  await app.tap(t('common.back'));

  await app.tap(t('parentsHome.links.DailyGoal'));
  await capture('daily-goal');
  await app.tap(t('common.back'));

  await app.tap(t('parentsHome.links.LanguageHelp'));
  await capture('language-help-android');
  await app.tap(t('languageHelp.showSteps.ios'));
  await capture('language-help-ios');
});

scene('parent area of a new child', async ({app, capture}) => {
  const {t} = app;
  await openParentsHome(app, {
    notifications: 'denied',
    storedEntries: {'family/reminders': 'not JSON'},
  });
  await capture('parents-home-unreadable-record');

  await app.tap(t('parentsHome.links.WeeklyReport'));
  await capture('report-first-week-empty');
  await scrollToHeading(app, t('report.tipTitle'), 'start');
  await capture('report-insights-new-child');
  await app.tap(t('common.back'));

  await app.tap(t('parentsHome.links.DailyGoal'));
  await capture('daily-goal-one-child');
  await app.tap(t('common.back'));

  await app.tap(t('parentsHome.links.Reminders'));
  await app.tap(t('reminders.switchLabel'));
  await capture('reminders-denied');
});

scene('parent area with four long names', async ({app, capture}) => {
  const {t} = app;
  await openParentsHome(app, {family: 'longNames'});
  await app.tap(t('parentsHome.links.DailyGoal'));
  await capture('daily-goal-long-names');
  await app.tap(t('common.back'));

  await app.page.clock.setSystemTime(addWeeks(SATURDAY, 1));
  await app.tap(t('parentsHome.links.WeeklyReport'));
  await capture('report-empty-week');
  await app.tap(t('report.previousWeek'));
  await capture('report-long-names');
});
