import type {RandomSource} from '../domain/random';
import type {AudioPlayer} from './audio/AudioPlayer';
import type {PianoSampler} from './audio/PianoSampler';
import type {BillingService} from './billing/BillingService';
import type {Clock} from './clock/Clock';
import type {InputSources} from './input/InputSource';
import type {KeepAwakeService} from './keepAwake/KeepAwakeService';
import type {AppLifecycle} from './lifecycle/AppLifecycle';
import type {LinkService} from './links/LinkService';
import type {LocaleService} from './locale/LocaleService';
import type {NarrationService} from './narration/NarrationService';
import type {PermissionService} from './permissions/PermissionService';
import type {ReminderService} from './reminders/ReminderService';
import type {KeyValueStore} from './storage/KeyValueStore';
import type {TimePickerComponent} from './timePicker/TimePicker';

/** Everything that the app needs from the platform. Each entry point hands in its own set. */
export interface Services {
  readonly audioPlayer: AudioPlayer;
  readonly billing: BillingService;
  readonly clock: Clock;
  readonly inputs: InputSources;
  readonly keepAwake: KeepAwakeService;
  readonly keyValueStore: KeyValueStore;
  readonly lifecycle: AppLifecycle;
  readonly links: LinkService;
  readonly locale: LocaleService;
  readonly narration: NarrationService;
  readonly permissions: PermissionService;
  readonly pianoSampler: PianoSampler;
  readonly random: RandomSource;
  readonly reminders: ReminderService;
  readonly TimePicker: TimePickerComponent;
}
