import {CHARACTER_KEYS} from '../../../domain/characters';
import type {GameId} from '../../../domain/games/gameId';
import {ROUND_DURATION_MS} from '../../../domain/games/round';
import {getCharacterMidi} from '../../../domain/music/pitch';
import type {PreviewDriver} from '../../../test/e2e/previewDriver';
import {scene} from '../scene';

async function openGames(app: PreviewDriver) {
  await app.page.clock.install();
  await app.launchAsChild();
  await app.tap(app.t('map.games'));
}

async function openGame(app: PreviewDriver, gameId: GameId) {
  await app.tap(new RegExp(`^${app.t(`games.names.${gameId}`)}`));
}

/** Stops the page's clock, so that a short phase lasts until it is captured. */
async function stopClock({page}: PreviewDriver) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
}

async function startRound(app: PreviewDriver) {
  await app.page.waitForTimeout(400);
  await stopClock(app);
  await app.tap(app.t('games.start'));
}

/** Advances in steps, so that React schedules the timer that follows each one. */
async function advanceClock({page}: PreviewDriver, durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 400) {
    await page.clock.fastForward(Math.min(remainingMs, 400));
    await page.waitForTimeout(30);
  }
}

async function finishRound(app: PreviewDriver) {
  await app.page.clock.fastForward(ROUND_DURATION_MS);
  await app.page.clock.resume();
  await app.getControl(app.t('games.playAgain')).waitFor();
}

async function playCalledKey(app: PreviewDriver) {
  for (const characterKey of CHARACTER_KEYS) {
    const name = app.t(`music.noteNames.${characterKey}`);
    const call = app.page.getByLabel(app.t('games.findNote', {name}), {
      exact: true,
    });
    if (await call.isVisible()) {
      await app.playKeys([getCharacterMidi(characterKey)]);
      return;
    }
  }
}

scene('find the key', async ({app, capture}) => {
  await openGames(app);
  await capture('games');
  await openGame(app, 'findKey');
  await capture('find-key-explanation');
  await startRound(app);
  await capture('game-countdown');
  await advanceClock(app, 2800);
  await capture('find-key-call');
  for (let callIndex = 0; callIndex < 8; callIndex += 1) {
    await playCalledKey(app);
    await advanceClock(app, 1200);
  }
  await playCalledKey(app);
  await capture('find-key-found');
  await advanceClock(app, 1200);
  await app.playKeys([61]);
  await capture('find-key-hint');
  await finishRound(app);
  await capture('game-new-best');
  await app.tap(app.t('games.allGames'));
  await capture('games-best-score');
  await app.tap(app.t('games.freePlay'));
  await app.page.waitForTimeout(400);
  await stopClock(app);
  await app.playKeys([60, 64, 67]);
  await capture('free-play');
});

scene('high or low', async ({app, capture}) => {
  await openGames(app);
  await openGame(app, 'highLow');
  await capture('high-low-explanation');
  await startRound(app);
  await advanceClock(app, 3600);
  await capture('high-low-question');
  await app.tap(app.t('games.directions.high'));
  await capture('high-low-answer');
  await finishRound(app);
  await capture('high-low-result');
});

scene('tap along', async ({app, capture}) => {
  await openGames(app);
  await openGame(app, 'tapAlong');
  await capture('tap-along-explanation');
  await startRound(app);
  await advanceClock(app, 4200);
  await capture('tap-along-listening');
  await advanceClock(app, 2600);
  await capture('tap-along-count-in');
  await advanceClock(app, 1700);
  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    await app.tap(app.t('games.drum'));
    await advanceClock(app, 625);
  }
  await capture('tap-along-tapping');
  await advanceClock(app, 1200);
  await capture('tap-along-judged');
  await finishRound(app);
  await capture('tap-along-result');
});

scene('daily goal', async ({app, capture}) => {
  await app.launch({family: [{name: 'Mai', todaySeconds: 600}]});
  await app.tap('Mai');
  await capture('goal-celebration');
});
