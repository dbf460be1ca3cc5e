import {fireEvent, screen} from '@testing-library/react-native';
import {parentsHome} from '../../config/i18n/en/parentsHome';
import {
  advanceTime,
  applyEvent,
  getGateAnswer,
  getWrongGateChoice,
  launchApp,
  launchAsChild,
  openParentArea,
  passGate,
  pressBack,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../../test/appDriver';
import {
  launchOnLearningPlan,
  queryPrices,
  shiftWallClock,
  YEARLY_TRIAL_BUTTON,
} from '../../test/planDriver';
import type {TestDevice} from '../../test/testDevice';

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
const PARENT_TITLES = [parentsHome.title, ...Object.values(parentsHome.links)];

const queryQuestion = () => screen.queryByText(/^What is \w+ times \w+\?$/);

/** Includes the screens that lie under the top one, which the back button could reveal. */
function listMountedParentTitles() {
  return PARENT_TITLES.filter(
    title =>
      screen.queryAllByText(title, {includeHiddenElements: true}).length > 0,
  );
}

function listButtonLabels(): string[] {
  return screen
    .queryAllByRole(/^(button|radio|link)$/)
    .map(button => button.props.accessibilityLabel);
}

async function answerWrongly(answerCount: number) {
  for (let index = 0; index < answerCount; index += 1) {
    await tap('Parents');
    await tap(getWrongGateChoice());
  }
}

async function stayInBackground(device: TestDevice, durationMs: number) {
  await setLifecycle(device, 'background');
  await advanceTime(durationMs);
  await setLifecycle(device, 'active');
}

describe('without passing the gate', () => {
  /** Counts the calls that leave the app, prompt for a permission or reach for a price. */
  function spyOnGatedCalls({
    billing,
    inputs,
    links,
    permissions,
    reminders,
  }: TestDevice) {
    const spies = [
      jest.spyOn(billing, 'getOffers'),
      jest.spyOn(billing, 'purchase'),
      jest.spyOn(billing, 'restore'),
      jest.spyOn(billing, 'openSubscriptionManagement'),
      jest.spyOn(inputs.midi, 'pairBluetooth'),
      jest.spyOn(links, 'openUrl'),
      jest.spyOn(links, 'openAppSettings'),
      jest.spyOn(permissions, 'requestMicrophone'),
      jest.spyOn(reminders, 'requestPermission'),
    ];
    return () => spies.flatMap(spy => spy.mock.calls as unknown[]).length;
  }

  it.each([
    ['the map', []],
    ['the songs', ['Songs']],
    ['the games', ['Games']],
    ['the stickers', ['Stickers']],
    [
      'the pause sheet',
      ['Songs', /^Mary Had a Little Lamb/, 'My turn', 'Pause'],
    ],
  ])(
    'no button of %s reaches a parent screen, price, link or prompt',
    async (_name, path) => {
      const device = await launchAsChild({
        children: [{name: 'Mai', inputPreference: 'mic'}],
      });
      const countGatedCalls = spyOnGatedCalls(device);
      async function followPath() {
        await restartApp(device);
        for (const label of ['Mai', ...path]) {
          await tap(label);
        }
      }

      await followPath();
      const labels = listButtonLabels();
      expect(labels.length).toBeGreaterThan(1);
      for (const label of labels) {
        if (!queryControl(label)) {
          await pressBack();
        }
        if (!queryControl(label)) {
          await followPath();
        }
        await tap(label);
        expect([...listMountedParentTitles(), ...queryPrices()]).toEqual([]);
      }
      expect(countGatedCalls()).toBe(0);
    },
  );

  it('the back button closes the gate without entry', async () => {
    await launchAsChild();
    await tap('Parents');
    await pressBack();
    expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
    expect(listMountedParentTitles()).toEqual([]);
  });

  it('a second choice in the same frame does not count', async () => {
    await launchAsChild();
    await tap('Parents');
    const choices = [getWrongGateChoice(), String(getGateAnswer())].map(name =>
      screen.getByRole('button', {name}),
    );
    await applyEvent(() => choices.forEach(choice => fireEvent.press(choice)));
    await tap('Parents');
    expect(queryQuestion()).toBeOnTheScreen();
  });
});

it('never speaks the question', async () => {
  const {narration} = await launchAsChild();
  const earlierLineCount = narration.spokenLineIds.length;
  await tap('Parents');
  await advanceTime(MINUTE_MS);
  expect(narration.spokenLineIds.slice(earlierLineCount)).toEqual([
    'gateForGrownUps',
  ]);
});

describe('wrong answers', () => {
  async function launchBlocked() {
    const device = await launchAsChild();
    await answerWrongly(3);
    return device;
  }

  async function reopenGateAfterRestart(device: TestDevice) {
    await restartApp(device);
    await tap('Add a child');
  }

  it('block the gate for 30 seconds after the third, across a restart', async () => {
    const device = await launchBlocked();
    await advanceTime(20_000);
    await reopenGateAfterRestart(device);
    await advanceTime(8000);
    expect(screen.getByText(/Try again in 1 second\./)).toBeOnTheScreen();
    expect(queryQuestion()).toBeNull();
    await advanceTime(1000);
    expect(queryQuestion()).toBeOnTheScreen();
  });

  it('are counted across a restart', async () => {
    const device = await launchAsChild();
    await answerWrongly(2);
    await reopenGateAfterRestart(device);
    await tap(getWrongGateChoice());
    await tap('Add a child');
    expect(queryQuestion()).toBeNull();
  });

  it('are forgotten after a correct answer', async () => {
    await launchAsChild();
    await answerWrongly(2);
    await openParentArea();
    await pressBack();
    await answerWrongly(2);
    await tap('Parents');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  it.each([-YEAR_MS, YEAR_MS])(
    'block for 30 seconds when the clock moves by %i ms',
    async offsetMs => {
      const device = await launchBlocked();
      shiftWallClock(device, offsetMs);
      await tap('Parents');
      expect(queryQuestion()).toBeNull();
      await advanceTime(30_000);
      expect(queryQuestion()).toBeOnTheScreen();
    },
  );

  it('block no longer after a restart with the clock set back', async () => {
    const device = await launchBlocked();
    shiftWallClock(device, -YEAR_MS);
    await advanceTime(30_000);
    await reopenGateAfterRestart(device);
    expect(queryQuestion()).toBeOnTheScreen();
  });

  it('block no longer when the device sleeps, which stops the monotonic clock', async () => {
    const device = await launchBlocked();
    await setLifecycle(device, 'background');
    shiftWallClock(device, MINUTE_MS);
    await setLifecycle(device, 'active');
    await tap('Parents');
    expect(queryQuestion()).toBeOnTheScreen();
  });
});

describe('the parent area', () => {
  it('locks on leaving, and the back button does not return to it', async () => {
    await launchOnLearningPlan();
    expect(listMountedParentTitles()).toContain(parentsHome.title);
    await pressBack();
    await pressBack();
    await tap('Parents');
    expect(queryQuestion()).toBeOnTheScreen();
    do {
      expect([...listMountedParentTitles(), ...queryPrices()]).toEqual([]);
    } while (await pressBack());
  });

  it('locks on leaving the first profile form', async () => {
    await launchApp();
    await tap('Add a child');
    await passGate();
    await pressBack();
    await tap('Add a child');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  it('is locked after a restart', async () => {
    await restartApp(await launchOnLearningPlan());
    await tap('Add a child');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  it('stays open after less than a minute in the background', async () => {
    await stayInBackground(await launchOnLearningPlan(), MINUTE_MS - 1000);
    expect(queryControl(YEARLY_TRIAL_BUTTON)).toBeOnTheScreen();
  });

  it('locks after a minute in the background', async () => {
    await stayInBackground(await launchOnLearningPlan(), MINUTE_MS);
    expect(listMountedParentTitles()).toEqual([]);
    expect(queryControl('Play Berry Meadow')).toBeOnTheScreen();
  });

  it.each([-YEAR_MS, MINUTE_MS])(
    'locks when the wall clock moves by %i ms in the background',
    async offsetMs => {
      const device = await launchOnLearningPlan();
      await setLifecycle(device, 'background');
      shiftWallClock(device, offsetMs);
      await setLifecycle(device, 'active');
      expect(listMountedParentTitles()).toEqual([]);
    },
  );

  it.each([YEARLY_TRIAL_BUTTON, 'Restore purchases'])(
    'stays open under the store sheet of "%s"',
    async label => {
      const device = await launchOnLearningPlan();
      device.billing.configure({delayMs: 5 * MINUTE_MS});
      await tap(label);
      await stayInBackground(device, 5 * MINUTE_MS);
      expect(listMountedParentTitles()).toContain('Learning Plan');
    },
  );

  it('locks when the app stays in the background for a minute after the store sheet', async () => {
    const device = await launchOnLearningPlan();
    device.billing.configure({delayMs: 5000});
    await tap(YEARLY_TRIAL_BUTTON);
    await stayInBackground(device, 5000 + MINUTE_MS);
    expect(listMountedParentTitles()).toEqual([]);
  });
});
