import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Pill} from '../../../components/Pill';
import {SPACING} from '../../../config/theme';
import {
  getPlanStatus,
  OFFLINE_GRACE_DAY_COUNT,
} from '../../../domain/entitlement/entitlementCache';
import {useAppStore, useAppStoreApi} from '../../../store/AppStoreContext';
import {useBackInterceptor} from '../../navigation/useBackInterceptor';
import {Notice} from '../Notice';
import {ParentScreen} from '../ParentScreen';
import {ActivePlanPanel} from './ActivePlanPanel';
import {OffersPanel} from './OffersPanel';
import {PlanLinks} from './PlanLinks';
import {PlanShowcase} from './PlanShowcase';
import {usePlanLayout} from './usePlanLayout';

function usePlanSummary() {
  const entitlement = useAppStore(state => state.entitlement);
  const status = getPlanStatus(entitlement);
  const {productType} = entitlement;
  const activeType =
    status === 'active' && productType !== 'none' ? productType : null;
  return {status, activeType};
}

function StatusPill() {
  const {t} = useTranslation();
  const {status} = usePlanSummary();
  return (
    <Pill>
      <AppText>{t(`plan.status.${status}`)}</AppText>
    </Pill>
  );
}

function PlanPanel() {
  const {t} = useTranslation();
  const {status, activeType} = usePlanSummary();
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  useBackInterceptor(isChangingPlan, () => setIsChangingPlan(false));
  const dismissOutcome = useAppStore(state => state.dismissBillingOutcome);
  const showsOffers = activeType === null || isChangingPlan;

  function startPlanChange() {
    dismissOutcome();
    setIsChangingPlan(true);
  }

  return (
    <>
      {(status === 'lapsed' || status === 'unverified') && (
        <Notice
          tone="warning"
          icon="lock"
          text={t(`plan.locked.${status}`, {days: OFFLINE_GRACE_DAY_COUNT})}
        />
      )}
      {showsOffers ? (
        <OffersPanel />
      ) : (
        <ActivePlanPanel
          productType={activeType}
          onChangePlan={startPlanChange}
        />
      )}
      <PlanLinks showsManagement={showsOffers} />
    </>
  );
}

function PlanBody() {
  const {hasTwoColumns, isTall, scale} = usePlanLayout();
  const {activeType} = usePlanSummary();
  return (
    <View
      style={[
        styles.body,
        hasTwoColumns && styles.columns,
        {gap: SPACING.md * scale},
      ]}>
      <PlanShowcase
        style={[
          hasTwoColumns ? styles.showcaseColumn : styles.stackedShowcase,
          hasTwoColumns && !isTall && styles.unstretched,
        ]}
      />
      <View
        style={[
          hasTwoColumns && (isTall ? styles.narrowPanel : styles.widePanel),
          {gap: isTall ? SPACING.lg : SPACING.sm},
        ]}>
        {/* A change of plan ends the plan switch, and queries trial eligibility again. */}
        <PlanPanel key={activeType} />
      </View>
    </View>
  );
}

export function LearningPlanScreen() {
  const {t} = useTranslation();
  const store = useAppStoreApi();

  useEffect(() => {
    const {refreshEntitlement, dismissBillingOutcome} = store.getState();
    refreshEntitlement();
    return dismissBillingOutcome;
  }, [store]);

  return (
    <ParentScreen title={t('plan.title')} headerTrailing={<StatusPill />}>
      <PlanBody />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  columns: {flexDirection: 'row'},
  showcaseColumn: {flex: 1},
  // A notice can make the other column taller than a phone's window.
  unstretched: {alignSelf: 'flex-start'},
  stackedShowcase: {flexGrow: 1},
  widePanel: {flex: 1.3},
  narrowPanel: {flex: 0.75},
});
