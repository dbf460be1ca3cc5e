import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChoiceButton} from '../../../components/buttons/ChoiceButton';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import {TRIAL_DAY_COUNT} from '../../../domain/entitlement/entitlement';
import type {Offer} from '../../../services/billing/BillingService';
import {usePlanLayout} from './usePlanLayout';

interface OfferCardProps {
  offer: Offer;
  /** Makes room for a price such as "1.799.000 ₫". The same for all cards, so that none looks cheaper. */
  hasSmallPrice: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function OfferCard({
  offer: {productType, priceText, isTrialEligible},
  hasSmallPrice,
  isSelected,
  isDisabled,
  onSelect,
}: OfferCardProps) {
  const {t} = useTranslation();
  const {hasOfferRows} = usePlanLayout();
  const name = t(`plan.products.${productType}.name`);
  const period = t(`plan.products.${productType}.period`);
  const trial = isTrialEligible && t('plan.trial', {days: TRIAL_DAY_COUNT});
  const trialLabel = trial && (
    <AppText variant="caption" color={TEAL.dark} align="center">
      {trial}
    </AppText>
  );
  return (
    <ChoiceButton
      label={[name, `${priceText} ${period}`, trial].filter(Boolean).join(', ')}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onSelect}
      style={hasOfferRows ? styles.rowButton : styles.tileButton}
      faceStyle={hasOfferRows ? styles.row : styles.tile}>
      <View style={hasOfferRows && styles.rowName}>
        <AppText variant={hasOfferRows ? 'button' : 'badge'}>{name}</AppText>
        {hasOfferRows && trialLabel}
      </View>
      <View style={hasOfferRows ? styles.rowPrice : styles.tilePrice}>
        <AppText
          variant={hasSmallPrice && !hasOfferRows ? 'button' : 'number'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {priceText}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary} align="center">
          {period}
        </AppText>
        {!hasOfferRows && trialLabel}
      </View>
    </ChoiceButton>
  );
}

const styles = StyleSheet.create({
  tileButton: {flex: 1},
  rowButton: {flexGrow: 1},
  tile: {justifyContent: 'flex-start', padding: SPACING.xs},
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  rowName: {flex: 1, alignItems: 'flex-start'},
  rowPrice: {flexShrink: 1, alignItems: 'flex-end'},
  tilePrice: {alignSelf: 'stretch', alignItems: 'center'},
});
