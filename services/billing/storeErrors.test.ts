import {buildNativeError} from '../../test/native/storeData';
import {mapBillingError} from './storeErrors';

it.each([
  ['play:-3', 'offline'],
  ['play:-1', 'offline'],
  ['play:2', 'offline'],
  ['play:12', 'offline'],
  ['storekit:networkError', 'offline'],
  ['play:1', 'cancelled'],
  ['storekit:userCancelled', 'cancelled'],
  ['play:3', 'refused'],
  ['storekit:other', 'refused'],
])('maps code %s to %s and keeps the cause', (code, reason) => {
  const cause = buildNativeError(code);
  expect(mapBillingError(cause)).toMatchObject({reason, cause});
});

it.each([null, 'text', new Error('No code')])(
  'maps %p, which has no code, to refused',
  error => {
    expect(mapBillingError(error).reason).toBe('refused');
  },
);
