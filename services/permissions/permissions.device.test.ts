import {check, request} from 'react-native-permissions';
import {createPermissions} from './permissions.device';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

async function createBlockedPermissions() {
  const permissions = createPermissions();
  request.mockResolvedValue('blocked');
  await permissions.requestMicrophone();
  return permissions;
}

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValue(systemStatus);
  expect(await createPermissions().checkMicrophone()).toBe(expectedStatus);
});

it("stays denied after a blocked request, although Android's check cannot tell", async () => {
  const permissions = await createBlockedPermissions();
  check.mockResolvedValue('denied');
  expect(await permissions.checkMicrophone()).toBe('denied');
});

it('sees a permission that was granted in the settings after a blocked request', async () => {
  const permissions = await createBlockedPermissions();
  check.mockResolvedValue('granted');
  expect(await permissions.checkMicrophone()).toBe('granted');
});
