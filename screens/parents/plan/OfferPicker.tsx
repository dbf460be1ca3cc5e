import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import {SPACING} from '../../../config/theme';
import {
  isSubscription,
  TRIAL_DAY_COUNT,
  type ProductType,
} from '../../../domain/entitlement/entitlement';
import type {Offer} from '../../../services/billing/BillingService';
import {useAppStore} from '../../../store/AppStoreContext';
import {Notice} from '../Notice';
import {BillingNotice} from './BillingNotice';
import {OfferCard} from './OfferCard';
import {usePlanLayout} from './usePlanLayout';

const MAX_SHORT_PRICE_LENGTH = 8;

export function OfferPicker({offers}: {offers: readonly Offer[]}) {
  const {t} = useTranslation();
  const {hasOfferRows, scale} = usePlanLayout();
  const isBusy = useAppStore(state => state.isBillingBusy);
  const purchasePlan = useAppStore(state => state.purchasePlan);
  const hasSubscription = useAppStore(state =>
    isSubscription(state.entitlement.productType),
  );
  const [selectedType, setSelectedType] = useState<ProductType>('yearly');
  const selectedOffer =
    offers.find(offer => offer.productType === selectedType) ?? offers[0];
  if (!selectedOffer) {
    return <Notice tone="info" text={t('plan.noOffers')} />;
  }

  const {productType, priceText, isTrialEligible} = selectedOffer;
  const values = {
    days: TRIAL_DAY_COUNT,
    price: `${priceText} ${t(`plan.products.${productType}.period`)}`,
  };
  const terms = isSubscription(productType)
    ? [
        t(isTrialEligible ? 'plan.terms.trial' : 'plan.terms.noTrial', values),
        t('plan.terms.renewal'),
        hasSubscription && t('plan.terms.replacement'),
      ]
    : [t('plan.terms.lifetime', {price: priceText})];
  const hasLongPrice = offers.some(
    offer => offer.priceText.length > MAX_SHORT_PRICE_LENGTH,
  );

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('plan.offers')}
        style={[
          hasOfferRows ? styles.rows : styles.tiles,
          {gap: SPACING.sm * scale},
        ]}>
        {offers.map(offer => (
          <OfferCard
            key={offer.productType}
            offer={offer}
            hasSmallPrice={hasLongPrice}
            isSelected={offer === selectedOffer}
            isDisabled={isBusy}
            onSelect={() => setSelectedType(offer.productType)}
          />
        ))}
      </View>
      {hasSubscription && productType === 'lifetime' && (
        <Notice tone="warning" text={t('plan.lifetimeWarning')} />
      )}
      <TextButton
        label={
          isTrialEligible
            ? t('plan.startTrial', values)
            : t(`plan.products.${productType}.buy`, {price: priceText})
        }
        isDisabled={isBusy}
        onPress={() => purchasePlan(productType)}
      />
      <BillingNotice />
      <AppText variant="caption" align="center">
        {terms.filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row'},
  rows: {flexGrow: 1},
});
