import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {TEAL} from '../../../config/theme';
import type {ProductType} from '../../../domain/entitlement/entitlement';
import {countRemainingOfflineDays} from '../../../domain/entitlement/entitlementCache';
import {useAppStore} from '../../../store/AppStoreContext';
import {ButtonRow} from '../ButtonRow';
import {Notice} from '../Notice';
import {BillingNotice} from './BillingNotice';
import {StatusCard} from './StatusCard';

const DATE_FORMAT = {day: 'numeric', month: 'long', year: 'numeric'} as const;

interface ActivePlanPanelProps {
  productType: ProductType;
  onChangePlan(): void;
}

export function ActivePlanPanel({
  productType,
  onChangePlan,
}: ActivePlanPanelProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const entitlement = useAppStore(state => state.entitlement);
  const isStale = useAppStore(state => state.isEntitlementStale);
  const manageSubscription = useAppStore(state => state.manageSubscription);
  const {expiresAt, observedAt, latestSubscription} = entitlement;
  const isLifetime = productType === 'lifetime';

  function describePlan(): string {
    if (isLifetime) {
      return t('plan.active.lifetime');
    }
    // `expiresAt` is in the past during a billing grace period, and after an offline renewal.
    if (expiresAt === null || expiresAt < observedAt) {
      return t('plan.active.renews');
    }
    const date = new Intl.DateTimeFormat(language, DATE_FORMAT).format(
      expiresAt,
    );
    return t('plan.active.renewsOn', {date});
  }

  return (
    <>
      <StatusCard
        pose="cheer"
        edgeColor={TEAL.base}
        title={t(`plan.products.${productType}.active`)}
        text={describePlan()}>
        {latestSubscription && (
          <ButtonRow>
            <TextButton
              label={t('plan.manage')}
              onPress={() => manageSubscription(latestSubscription)}
              style={styles.button}
            />
            {!isLifetime && (
              <TextButton
                tone="secondary"
                label={t('plan.change')}
                onPress={onChangePlan}
                style={styles.button}
              />
            )}
          </ButtonRow>
        )}
      </StatusCard>
      {isLifetime && latestSubscription && (
        <Notice tone="warning" text={t('plan.active.cancelSubscription')} />
      )}
      {!isLifetime && isStale && (
        <Notice
          tone="info"
          icon="offline"
          text={t('plan.active.offline', {
            count: countRemainingOfflineDays(entitlement),
          })}
        />
      )}
      <BillingNotice />
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
