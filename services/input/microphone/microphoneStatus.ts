import type {PermissionStatus} from '../../permissions/PermissionService';
import type {InputStatus} from '../InputSource';

/** The microphone's status while its capture has no fault. */
export const STATUS_BY_PERMISSION: Readonly<
  Record<PermissionStatus, InputStatus>
> = {
  granted: 'ready',
  undetermined: 'denied',
  denied: 'denied',
  unavailable: 'unavailable',
};
