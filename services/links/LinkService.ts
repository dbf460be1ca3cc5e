/** Leaves the app, so use it only behind the parental gate. */
export interface LinkService {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
