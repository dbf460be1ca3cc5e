import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {TEAL} from '../../../config/theme';
import {useAppStore} from '../../../store/AppStoreContext';
import {BillingNotice} from './BillingNotice';
import {OfferPicker} from './OfferPicker';
import {StatusCard} from './StatusCard';
import {useOffers} from './useOffers';

/** The store's offers other than the family's own plan, or the reason why there are none. */
export function OffersPanel() {
  const {t} = useTranslation();
  const {query, retryQuery} = useOffers();
  const ownedType = useAppStore(state => state.entitlement.productType);

  if (query.status === 'ready') {
    return (
      <OfferPicker
        offers={query.offers.filter(offer => offer.productType !== ownedType)}
      />
    );
  }
  const isLoading = query.status === 'loading';
  return (
    <>
      <StatusCard
        pose={isLoading ? 'wave' : 'encourage'}
        title={t(`plan.query.${query.status}.title`)}
        text={t(`plan.query.${query.status}.text`)}>
        {isLoading ? (
          <ActivityIndicator
            size="large"
            color={TEAL.dark}
            aria-label={t('plan.query.loading.title')}
          />
        ) : (
          <TextButton
            icon="retry"
            label={t('common.tryAgain')}
            onPress={retryQuery}
          />
        )}
      </StatusCard>
      <BillingNotice />
    </>
  );
}
