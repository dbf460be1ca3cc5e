import type {Language} from '../../domain/language';

export interface LocaleService {
  /** The device's or per-app language; English when neither is supported. Read it again on every foreground. */
  getLanguage(): Language;
  uses24HourClock(): boolean;
}
