import type {Entitlement} from '../../domain/entitlement/entitlement';
import {
  applyStoreAnswer,
  EMPTY_ENTITLEMENT_CACHE,
  observeClock,
  type EntitlementCache,
} from '../../domain/entitlement/entitlementCache';
import type {SliceContext} from '../appState';
import {ENTITLEMENT_RECORD} from '../persistence/familyRecords';

export interface EntitlementSlice {
  readonly entitlement: EntitlementCache;
  /** Whether the latest query got no answer, so that `entitlement` is an older one. */
  readonly isEntitlementStale: boolean;
  /** Only for an answer from a reachable store. */
  applyEntitlement(entitlement: Entitlement): void;
  refreshEntitlement(): Promise<void>;
}

export function createEntitlementSlice({
  records,
  billing,
  clock,
  get,
  set,
}: SliceContext): EntitlementSlice {
  const getNow = () => clock.getDate().getTime();

  function saveCache(entitlement: EntitlementCache) {
    records.write(ENTITLEMENT_RECORD, entitlement);
    set({entitlement});
  }

  return {
    entitlement: observeClock(
      records.read(ENTITLEMENT_RECORD) ?? EMPTY_ENTITLEMENT_CACHE,
      getNow(),
    ),
    isEntitlementStale: false,

    applyEntitlement(entitlement) {
      saveCache(applyStoreAnswer(get().entitlement, entitlement, getNow()));
      set({isEntitlementStale: false});
      get().awardWithheldStickers();
    },

    async refreshEntitlement() {
      saveCache(observeClock(get().entitlement, getNow()));
      try {
        get().applyEntitlement(await billing.currentEntitlement());
      } catch {
        set({isEntitlementStale: true});
      }
    },
  };
}
