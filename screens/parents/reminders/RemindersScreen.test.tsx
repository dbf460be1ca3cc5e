import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  applyEvent,
  launchAsChild,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../../../test/appDriver';
import {launchOnParentScreen} from '../../../test/parentDriver';
import type {TestDevice} from '../../../test/testDevice';

jest.useFakeTimers();

const SWITCH = 'Practice reminders';
const DENIED_TEXT = /^Notifications are off/;
const FAILED_TEXT = /could not be set/;
const WEEKDAYS = [1, 2, 3, 4, 5];

const openReminders = () => launchOnParentScreen('Reminders');

async function enableReminders() {
  const device = await openReminders();
  await tap(SWITCH);
  return device;
}

function listScheduledDays(device: TestDevice) {
  return device.reminders.getEntries().map(entry => entry.day);
}

async function setTime(time: string) {
  await applyEvent(() =>
    fireEvent.changeText(screen.getByLabelText('Reminder time'), time),
  );
}

/** Leaves the next call of `method` pending until the returned function runs. */
function deferNextCall(
  {reminders}: TestDevice,
  method: 'hasPermission' | 'requestPermission',
) {
  const callOriginal = reminders[method];
  let resolveCall = () => {};
  jest.spyOn(reminders, method).mockImplementationOnce(async () => {
    await new Promise<void>(resolve => (resolveCall = resolve));
    return callOriginal();
  });
  return () => applyEvent(() => resolveCall());
}

/** Unlike `tap`, does not wait for the prompt to be answered. */
async function pressSwitch() {
  await applyEvent(() => {
    fireEvent.press(screen.getByRole('switch', {name: SWITCH}));
  });
}

describe('the settings', () => {
  it('neither prompt nor schedule until the switch is on', async () => {
    const device = await openReminders();
    await tap('Sunday');
    expect(device.reminders.getPermissionRequestCount()).toBe(0);
    expect(listScheduledDays(device)).toEqual([]);
  });

  it('schedule each chosen day at the chosen time', async () => {
    const device = await enableReminders();
    await tap('Tuesday');
    await tap('Sunday');
    await setTime('08:15');
    expect(device.reminders.getEntries()).toMatchObject(
      [1, 3, 4, 5, 7].map(day => ({day, time: '08:15'})),
    );
  });

  it('name the next reminder', async () => {
    await enableReminders();
    expect(screen.getByText('Next reminder: Today at 17:30')).toBeOnTheScreen();
    await setTime('15:00');
    expect(screen.getByText(/Tomorrow at 15:00$/)).toBeOnTheScreen();
    await tap('Tuesday');
    expect(screen.getByText(/Wednesday at 15:00$/)).toBeOnTheScreen();
  });

  it('cancel everything when the switch is turned off', async () => {
    const device = await enableReminders();
    await tap(SWITCH);
    expect(queryControl(SWITCH)).not.toBeChecked();
    expect(listScheduledDays(device)).toEqual([]);
  });

  it('ask for a day when none is chosen', async () => {
    const device = await enableReminders();
    for (const day of [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
    ]) {
      await tap(day);
    }
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(listScheduledDays(device)).toEqual([]);
  });
});

describe('the permission', () => {
  async function denyPrompt() {
    const device = await openReminders();
    device.reminders.setPermissionResult(false);
    await tap(SWITCH);
    return device;
  }

  it('when denied, schedules nothing and links to the settings', async () => {
    const device = await denyPrompt();
    expect(screen.getByRole('alert', {name: DENIED_TEXT})).toBeOnTheScreen();
    expect(listScheduledDays(device)).toEqual([]);
    await tap('Open Settings');
    expect(device.system.settingsOpenCount).toBe(1);
  });

  it('when granted in the settings, takes effect on return', async () => {
    const device = await denyPrompt();
    device.reminders.setPermissionResult(true);
    await setLifecycle(device, 'active');
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
    expect(listScheduledDays(device)).toEqual(WEEKDAYS);
  });

  it('when revoked, cancels the schedule without a prompt', async () => {
    const device = await enableReminders();
    device.reminders.setPermissionResult(false);
    await setLifecycle(device, 'active');
    expect(listScheduledDays(device)).toEqual([]);
    expect(device.reminders.getPermissionRequestCount()).toBe(1);
  });

  it('is requested once for a double tap', async () => {
    const device = await openReminders();
    const answerPrompt = deferNextCall(device, 'requestPermission');
    await pressSwitch();
    await pressSwitch();
    await answerPrompt();
    expect(device.reminders.getPermissionRequestCount()).toBe(1);
    expect(queryControl(SWITCH)).toBeChecked();
  });

  it('keeps the parent area open under a long prompt', async () => {
    const device = await openReminders();
    const answerPrompt = deferNextCall(device, 'requestPermission');
    await pressSwitch();
    await setLifecycle(device, 'background');
    await advanceTime(120_000);
    await answerPrompt();
    await setLifecycle(device, 'active');
    expect(queryControl(SWITCH)).toBeChecked();
  });

  it('is not requested at launch or on a foreground', async () => {
    const settings = {enabled: true, days: [1], time: '17:30'};
    const device = await launchAsChild({
      storedEntries: {'family/reminders': JSON.stringify(settings)},
    });
    await setLifecycle(device, 'active');
    expect(device.reminders.getPermissionRequestCount()).toBe(0);
    expect(listScheduledDays(device)).toEqual([]);
  });
});

describe('the schedule', () => {
  it('is restored at launch', async () => {
    const device = await enableReminders();
    await device.reminders.cancelAll();
    await restartApp(device);
    expect(listScheduledDays(device)).toEqual(WEEKDAYS);
  });

  it('follows a change of language', async () => {
    const device = await enableReminders();
    device.system.language = 'vi';
    await setLifecycle(device, 'active');
    expect(device.reminders.getEntries()[0].message.title).toBe(
      'Đến giờ tập đàn rồi!',
    );
  });

  it('ends with the latest settings when an earlier update is slow', async () => {
    const device = await enableReminders();
    const finishSlowUpdate = deferNextCall(device, 'hasPermission');
    await tap('Sunday');
    await tap(SWITCH);
    await finishSlowUpdate();
    expect(listScheduledDays(device)).toEqual([]);
  });

  it('shows a failure until a retry succeeds', async () => {
    const device = await openReminders();
    jest
      .spyOn(device.reminders, 'schedule')
      .mockRejectedValueOnce(new Error('schedule failed'));
    await tap(SWITCH);
    expect(screen.getByText(FAILED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/^Next reminder/)).toBeNull();
    await tap('Try again');
    expect(screen.queryByText(FAILED_TEXT)).toBeNull();
    expect(listScheduledDays(device)).toEqual(WEEKDAYS);
  });

  it('shows a prompt that failed', async () => {
    const device = await openReminders();
    jest
      .spyOn(device.reminders, 'requestPermission')
      .mockRejectedValueOnce(new Error('requestPermission failed'));
    await tap(SWITCH);
    expect(screen.getByText(FAILED_TEXT)).toBeOnTheScreen();
  });
});
