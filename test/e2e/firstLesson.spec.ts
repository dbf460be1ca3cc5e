import {expect} from '@playwright/test';
import {getLesson} from '../../content';
import {test} from './fixtures';
import {startPlaying, tapLesson, tapThroughTheory} from './lessonSteps';

test('keeps the stars of lesson 1 from the first run across a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tap('Add a child');
  await app.passGate();
  await page.getByLabel('Child’s name').fill('Mai');
  await app.tap('Save');
  await app.tap('Later');

  await app.tap('Mai');
  await app.tap('Play Berry Meadow');
  await tapLesson(app, 1);
  await tapThroughTheory(app, 1);
  await startPlaying(app);
  await app
    .getControl('C 4')
    .click({clickCount: getLesson(1).notes.length, delay: 60});
  await expect(page.getByRole('img', {name: '3 stars'})).toBeVisible();

  await page.reload();
  await app.tap('Mai');
  await app.tap('Play Berry Meadow');
  await expect(
    app.getControl('Lesson 1: Knock, Knock!, 3 stars'),
  ).toBeVisible();
});

test('shows the app in the preview page’s frame', async ({page}) => {
  test.slow();
  await page.goto('/preview');
  await expect(
    page.frameLocator('iframe').getByRole('button', {name: 'Add a child'}),
  ).toBeVisible({timeout: 300_000});
});
