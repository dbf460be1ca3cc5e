import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Picture} from '../../../components/art/Picture';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {COLORS, RADII, TEAL} from '../../../config/theme';
import {REQUIRED_CLEAN_PASS_COUNT} from '../../../domain/play/hardPassage';
import {useBatchedStore} from '../../hooks/useBatchedStore';
import type {PlayStore} from './playStore';

const TRACK_HEIGHT = 22;

function ProgressTrack({
  store,
  label,
  height,
}: {
  store: PlayStore;
  label: string;
  height: number;
}) {
  const stepIndex = useBatchedStore(store, run => run.session.stepIndex);
  const stepCount = store.getInitialState().session.steps.length;
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      style={[styles.track, {height}]}>
      <View
        style={[styles.fill, {width: `${(100 * stepIndex) / stepCount}%`}]}
      />
    </View>
  );
}

interface PlayProgressBarProps {
  store: PlayStore;
  /** Null unless a hard part is being practised, whose goal is a star for each clean pass. */
  cleanPassCount: number | null;
}

export function PlayProgressBar({store, cleanPassCount}: PlayProgressBarProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const starSize = 26 * scale;
  return (
    <>
      <ProgressTrack
        store={store}
        label={t('lesson.progress')}
        height={TRACK_HEIGHT * scale}
      />
      {cleanPassCount === null ? (
        <Pill edgeColor={COLORS.disabledEdge} style={styles.goal}>
          <Picture name="props/starSmall" width={starSize} />
        </Pill>
      ) : (
        <Pill
          accessible
          aria-label={t('lesson.cleanPasses', {
            count: cleanPassCount,
            requiredCount: REQUIRED_CLEAN_PASS_COUNT,
          })}
          edgeColor={COLORS.disabledEdge}
          style={styles.goal}>
          {Array.from({length: REQUIRED_CLEAN_PASS_COUNT}, (_, index) => (
            <Picture
              key={index}
              name={
                index < cleanPassCount
                  ? 'props/starSmall'
                  : 'props/starSmallEmpty'
              }
              width={starSize}
            />
          ))}
        </Pill>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    padding: 2,
    paddingRight: 14,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: COLORS.disabledEdge,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
  fill: {flex: 1, borderRadius: RADII.pill, backgroundColor: TEAL.strong},
  goal: {marginLeft: -12, paddingHorizontal: 4, paddingVertical: 4, gap: 2},
});
