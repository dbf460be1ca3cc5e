import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {NumberBadge} from '../../../components/NumberBadge';
import {Pill} from '../../../components/Pill';
import {COLORS, PINK, SPACING, TEAL} from '../../../config/theme';
import {getBeatInMeasure} from '../../../domain/music/piece';
import {useServices} from '../../../services/ServicesContext';
import type {PlayStore} from './playStore';

function useCurrentBeat(store: PlayStore, isRunning: boolean): number | null {
  const {clock} = useServices();
  const originMs = useStore(store, run => run.timing?.originMs);
  const beatMs = useStore(store, run => run.timing?.beatMs);
  const [beat, setBeat] = useState<number | null>(null);

  useEffect(() => {
    if (!isRunning || originMs === undefined || beatMs === undefined) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    const showBeat = (shownBeat: number) => {
      setBeat(shownBeat);
      timer = setTimeout(
        () => showBeat(shownBeat + 1),
        originMs + (shownBeat + 1) * beatMs - clock.getMonotonicMs(),
      );
    };
    showBeat(Math.round((clock.getMonotonicMs() - originMs) / beatMs));
    return () => clearTimeout(timer);
  }, [beatMs, clock, isRunning, originMs]);

  return isRunning ? beat : null;
}

/** Shows the beats of the measure, since they are not sounded while the microphone listens, and counts down to the first note. */
export function BeatIndicator({
  store,
  isRunning,
}: {
  store: PlayStore;
  isRunning: boolean;
}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {piece} = store.getInitialState();
  const beat = useCurrentBeat(store, isRunning);
  const activeIndex = beat === null ? null : getBeatInMeasure(piece, beat);
  const isCountIn = beat !== null && beat < 0;
  return (
    <Pill
      accessible
      aria-label={t('lesson.beat', {number: (activeIndex ?? 0) + 1})}
      edgeColor={COLORS.disabledEdge}
      style={styles.pill}>
      <Icon name="metronome" size={24 * scale} color={TEAL.dark} />
      {Array.from({length: piece.beatsPerMeasure}, (_, index) => (
        <NumberBadge
          key={index}
          value={index + 1}
          diameter={32 * scale}
          color={index === activeIndex ? PINK.dark : COLORS.disabledFill}
          textColor={
            index === activeIndex ? COLORS.white : COLORS.textSecondary
          }
          style={index === activeIndex && styles.active}
        />
      ))}
      {isCountIn && (
        <AppText variant="badge" color={PINK.dark}>
          {t('lesson.getReady')}
        </AppText>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {marginRight: SPACING.sm, paddingVertical: 2},
  active: {transform: [{scale: 1.25}]},
});
