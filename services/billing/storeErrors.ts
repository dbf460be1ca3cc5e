import {BillingError, type BillingErrorReason} from './BillingService';

/** Play's `ITEM_ALREADY_OWNED`. */
const ALREADY_OWNED_CODE = 'play:7';

/** Every other code is a refusal. The Play numbers are `BillingClient.BillingResponseCode` values. */
const REASONS_BY_CODE: Readonly<Record<string, BillingErrorReason>> = {
  'play:-3': 'offline', // SERVICE_TIMEOUT
  'play:-1': 'offline', // SERVICE_DISCONNECTED
  'play:1': 'cancelled', // USER_CANCELED
  'play:2': 'offline', // SERVICE_UNAVAILABLE
  'play:12': 'offline', // NETWORK_ERROR
  'storekit:networkError': 'offline',
  'storekit:userCancelled': 'cancelled',
};

function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error && 'code' in error;
  return hasCode ? String(error.code) : '';
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getErrorCode(error) === ALREADY_OWNED_CODE;
}

/** Converts a rejection of the native module, and keeps it as the `cause`. */
export function mapBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  const reason = REASONS_BY_CODE[getErrorCode(error)] ?? 'refused';
  return new BillingError(reason, error);
}
