import type {
  PermissionService,
  PermissionStatus,
} from '../../services/permissions/PermissionService';

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'denied',
};

export function createWebPermissions(): PermissionService {
  // Browsers expose no media devices to an insecure origin.
  const isSupported = 'mediaDevices' in navigator;
  // The Permissions API still answers 'prompt' after a one-time grant in some browsers.
  let wasRequestGranted = false;
  return {
    async checkMicrophone() {
      if (!isSupported) {
        return 'unavailable';
      }
      const {state} = await navigator.permissions.query({name: 'microphone'});
      return state === 'prompt' && wasRequestGranted
        ? 'granted'
        : STATUS_BY_BROWSER_STATE[state];
    },
    async requestMicrophone() {
      if (!isSupported) {
        return 'unavailable';
      }
      try {
        const stream = await navigator.mediaDevices.getUserMedia({audio: true});
        stream.getTracks().forEach(track => track.stop());
        wasRequestGranted = true;
        return 'granted';
      } catch (error) {
        const isDenied =
          error instanceof DOMException && error.name === 'NotAllowedError';
        return isDenied ? 'denied' : 'unavailable';
      }
    },
  };
}
