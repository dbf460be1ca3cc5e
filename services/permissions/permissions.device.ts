import {Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  request,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {PermissionService, PermissionStatus} from './PermissionService';

/** react-native-permissions says 'denied' while a prompt is possible, and 'blocked' afterwards. */
const STATUSES: Readonly<Record<SystemStatus, PermissionStatus>> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export function createPermissions(): PermissionService {
  const microphonePermission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  // On Android only `request` reports 'blocked'; a later `check` says 'denied' again.
  let isBlocked = false;

  return {
    async checkMicrophone() {
      const status = STATUSES[await check(microphonePermission)];
      return status === 'undetermined' && isBlocked ? 'denied' : status;
    },
    async requestMicrophone() {
      const status = STATUSES[await request(microphonePermission)];
      isBlocked = status === 'denied';
      return status;
    },
  };
}
