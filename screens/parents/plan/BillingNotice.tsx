import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {PALETTES} from '../../../config/theme';
import {useAppStore} from '../../../store/AppStoreContext';
import {Notice} from '../Notice';

const OUTCOME_STYLES = {
  purchased: {tone: 'success'},
  restored: {tone: 'success'},
  pending: {tone: 'warning', icon: 'clock'},
  nothingToRestore: {tone: 'warning', icon: 'info'},
  cancelled: {tone: 'warning', icon: 'info'},
  offline: {tone: 'warning', icon: 'offline'},
  refused: {tone: 'warning'},
} as const;

/** The progress or the outcome of the latest purchase or restore. */
export function BillingNotice() {
  const {t} = useTranslation();
  const isBusy = useAppStore(state => state.isBillingBusy);
  const outcome = useAppStore(state => state.billingOutcome);
  if (isBusy) {
    return (
      <Notice tone="info" icon="clock" text={t('plan.waiting')}>
        <ActivityIndicator color={PALETTES.la.dark} />
      </Notice>
    );
  }
  return (
    outcome && (
      <Notice
        {...OUTCOME_STYLES[outcome]}
        text={t(`plan.outcomes.${outcome}`)}
      />
    )
  );
}
