/** 'undetermined' means that a request may still show the system prompt. */
export type PermissionStatus =
  'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Never prompts. */
  checkMicrophone(): Promise<PermissionStatus>;
  /** May prompt, so call it only behind the parental gate. */
  requestMicrophone(): Promise<PermissionStatus>;
}
