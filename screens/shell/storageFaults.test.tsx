import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openParentArea,
  queryControl,
  restartApp,
  setLifecycle,
  tap,
} from '../../test/appDriver';
import {BAO_AN_ID, LEO_ID, STORED_DATA} from '../../test/storeDriver';

jest.useFakeTimers();

const UNSAVED_MESSAGE = /^Not saved yet/;

it('shows the stored data of release 1', async () => {
  await launchApp({storedEntries: STORED_DATA});
  await tap('Bảo An');
  await tap('Play Berry Meadow');
  expect(
    queryControl(/^Lesson 1: .*, 3 stars, rhythm badge, reading badge$/),
  ).toBeOnTheScreen();
});

it('asks for an update and changes nothing when the data is newer', async () => {
  const storedEntries = {
    ...STORED_DATA,
    schemaVersion: '2',
    'family/settings': '{"format":"unknown to this release"}',
  };
  const device = await launchApp({storedEntries});
  await setLifecycle(device, 'background');
  await setLifecycle(device, 'active');
  expect(screen.getByText('Please update Solfari')).toBeOnTheScreen();
  expect(device.keyValueStore.getEntries()).toEqual(storedEntries);
});

describe('with unreadable profile details', () => {
  async function pickRecoveredProfile() {
    await launchApp({
      storedEntries: {...STORED_DATA, [`profile/${BAO_AN_ID}/details`]: '{'},
    });
    await tap('?');
  }

  it("keeps the child's stars reachable", async () => {
    await pickRecoveredProfile();
    await tap('Play Berry Meadow');
    expect(screen.getByLabelText('4 of 90 stars')).toBeOnTheScreen();
  });

  it('tells the parent', async () => {
    await pickRecoveredProfile();
    await openParentArea();
    expect(
      screen.getByText(/^1 saved item could not be read/),
    ).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  async function changeAvatarOnFullDisk() {
    const device = await launchApp({storedEntries: STORED_DATA});
    await tap('Leo');
    await openParentArea();
    await tap(/^Profiles/);
    await tap('Edit Leo');
    await tap('Fa the Frog');
    device.keyValueStore.setDiskFull(true);
    await tap('Save');
    return device;
  }

  it('shows the failure for as long as it lasts', async () => {
    await changeAvatarOnFullDisk();
    await advanceTime(60_000);
    expect(screen.getByText(UNSAVED_MESSAGE)).toBeOnTheScreen();
  });

  it('saves the change by itself once there is space', async () => {
    const device = await changeAvatarOnFullDisk();
    device.keyValueStore.setDiskFull(false);
    await advanceTime(10_000);
    expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
    expect(
      device.keyValueStore.getString(`profile/${LEO_ID}/details`),
    ).toContain('"avatarCharacter":"fa"');
  });

  it('retries on returning to the foreground', async () => {
    const device = await changeAvatarOnFullDisk();
    await setLifecycle(device, 'background');
    device.keyValueStore.setDiskFull(false);
    await setLifecycle(device, 'active');
    expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
  });

  it('launches with everything that was saved', async () => {
    await restartApp(await changeAvatarOnFullDisk());
    await tap('Bảo An');
    expect(queryControl('Today: 4 of 15 minutes')).toBeOnTheScreen();
  });
});
