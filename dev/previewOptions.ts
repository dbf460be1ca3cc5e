import type {EdgeInsets} from 'react-native-safe-area-context';
import type {ProductType} from '../domain/entitlement/entitlement';
import type {Language} from '../domain/language';
import type {PermissionStatus} from '../services/permissions/PermissionService';
import type {FakeBillingSwitches} from './billing.fake';
import type {SAMPLE_FAMILIES, SampleChild} from './sampleFamily';

/** The frame reads them as JSON from its `options` query parameter. */
export interface PreviewOptions {
  language?: Language;
  insets?: EdgeInsets;
  /** Sample data, kept in memory. Without it, the data is saved in the browser. */
  family?: keyof typeof SAMPLE_FAMILIES | readonly SampleChild[];
  /** Raw records, written after `family`. */
  storedEntries?: Record<string, string>;
  plan?: ProductType | 'none';
  billing?: Partial<FakeBillingSwitches>;
  /** Without it, the browser's own permission applies. */
  microphone?: PermissionStatus;
  notifications?: 'granted' | 'denied';
}
