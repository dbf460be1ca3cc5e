import type {
  PermissionService,
  PermissionStatus,
} from '../services/permissions/PermissionService';

export function createFakePermissions(
  initialStatus: PermissionStatus = 'undetermined',
) {
  let status = initialStatus;
  let promptResult: PermissionStatus = 'granted';
  let requestCount = 0;

  const service: PermissionService = {
    checkMicrophone: async () => status,
    async requestMicrophone() {
      requestCount += 1;
      if (status === 'undetermined') {
        status = promptResult;
      }
      return status;
    },
  };

  return {
    ...service,
    getRequestCount: () => requestCount,
    /** As the system settings do. */
    setStatus(nextStatus: PermissionStatus) {
      status = nextStatus;
    },
    /** The parent's answer to the next prompt. */
    setPromptResult(result: 'granted' | 'denied') {
      promptResult = result;
    },
  };
}
