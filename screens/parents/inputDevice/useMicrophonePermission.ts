import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';

export interface MicrophonePermission {
  /** The parent said no, now or earlier. Meaningful only while the microphone's status is 'denied'. */
  readonly isRefused: boolean;
  requestAccess(): Promise<void>;
}

/** Remembers a refusal, because Android's permission check never reports one. */
export function useMicrophonePermission(): MicrophonePermission {
  const {inputs, permissions} = useServices();
  const runWithSystemSheet = useAppStore(state => state.runWithSystemSheet);
  const [isRefused, setIsRefused] = useState(false);
  const isRequestingRef = useRef(false);

  useEffect(() => {
    permissions.checkMicrophone().then(
      status => setIsRefused(wasRefused => wasRefused || status === 'denied'),
      () => setIsRefused(true),
    );
  }, [permissions]);

  async function requestAccess() {
    if (isRequestingRef.current) {
      return;
    }
    isRequestingRef.current = true;
    // A failed request shows the way through the system settings, as a refusal does.
    const status = await runWithSystemSheet(
      permissions.requestMicrophone,
    ).catch(() => 'denied');
    await inputs.mic.refreshStatus();
    isRequestingRef.current = false;
    setIsRefused(status !== 'granted');
  }

  return {isRefused, requestAccess};
}
