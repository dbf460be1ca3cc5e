import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingNotice} from '../../components/FloatingNotice';
import {useLayout} from '../../components/layout/LayoutContext';
import {useAppStore} from '../../store/AppStoreContext';
import {useTimeout} from '../hooks/useTimeout';

const SOUND_FAILURE_DISPLAY_MS = 5000;
const WRITE_RETRY_INTERVAL_MS = 10_000;

/** Shows a failed save until a retry succeeds, or briefly the text of a sound that failed. */
export function FaultBanner() {
  const {t} = useTranslation();
  const {insets} = useLayout();
  const hasUnsavedWrites = useAppStore(state => state.hasUnsavedWrites);
  const retryWrites = useAppStore(state => state.retryWrites);
  const soundFailure = useAppStore(state => state.soundFailure);
  const setSoundFailure = useAppStore(state => state.setSoundFailure);

  useEffect(() => {
    if (!hasUnsavedWrites) {
      return undefined;
    }
    const interval = setInterval(retryWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasUnsavedWrites, retryWrites]);

  useTimeout(
    soundFailure ? SOUND_FAILURE_DISPLAY_MS : null,
    () => setSoundFailure(null),
    soundFailure,
  );

  if (!hasUnsavedWrites && !soundFailure) {
    return null;
  }
  const soundText = soundFailure?.caption ?? t('faults.soundFailed');
  return (
    <FloatingNotice
      icon={hasUnsavedWrites ? 'warning' : 'speaker'}
      text={hasUnsavedWrites ? t('faults.unsaved') : soundText}
      position={{top: insets.top + 2}}
    />
  );
}
