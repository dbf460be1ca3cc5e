import {useEffect, useState} from 'react';
import {QUERY_TIMEOUT_MS} from '../../../domain/entitlement/entitlement';
import type {Offer} from '../../../services/billing/BillingService';
import {mapBillingError} from '../../../services/billing/storeErrors';
import {useServices} from '../../../services/ServicesContext';
import {useAppStore} from '../../../store/AppStoreContext';
import {useLifecycleListener} from '../../hooks/useLifecycleListener';
import {useTimeout} from '../../hooks/useTimeout';

type OffersFailure = 'timeout' | 'offline' | 'refused';

type OffersQuery =
  | {readonly status: 'loading' | OffersFailure}
  | {readonly status: 'ready'; readonly offers: readonly Offer[]};

/** Queries the offers on mount and on `retryQuery`. An answer after the timeout replaces the failure. */
export function useOffers() {
  const {billing} = useServices();
  const refreshEntitlement = useAppStore(state => state.refreshEntitlement);
  const [query, setQuery] = useState<OffersQuery>({status: 'loading'});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function settleQuery(result: OffersQuery) {
      if (isCurrent) {
        setQuery(result);
      }
    }
    billing.getOffers().then(
      offers => settleQuery({status: 'ready', offers}),
      error => {
        const isOffline = mapBillingError(error).reason === 'offline';
        settleQuery({status: isOffline ? 'offline' : 'refused'});
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, retryCount]);
  useTimeout(
    query.status === 'loading' ? QUERY_TIMEOUT_MS : null,
    () => setQuery({status: 'timeout'}),
    retryCount,
  );

  function retryQuery() {
    setQuery({status: 'loading'});
    setRetryCount(count => count + 1);
    refreshEntitlement();
  }

  // The parent may have left to turn on Wi-Fi or to sign in to the store.
  useLifecycleListener(state => {
    const hasFailed = query.status !== 'ready' && query.status !== 'loading';
    if (state === 'active' && hasFailed) {
      retryQuery();
    }
  });

  return {query, retryQuery};
}
