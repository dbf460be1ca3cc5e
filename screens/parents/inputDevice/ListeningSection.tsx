import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Pill} from '../../../components/Pill';
import {COLORS, PALETTES, RADII} from '../../../config/theme';
import {useServices} from '../../../services/ServicesContext';
import {useInputStatus} from '../../input/useInputStatus';
import {Notice} from '../Notice';
import {Section} from './Section';

const BAR_HEIGHTS = [6, 8, 10, 12, 14, 16, 18, 20];

function LevelMeter() {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {mic} = useServices().inputs;
  const [litBarCount, setLitBarCount] = useState(0);
  useEffect(
    () =>
      mic.subscribeToLevel(level =>
        setLitBarCount(Math.round(level * BAR_HEIGHTS.length)),
      ),
    [mic],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('inputDevice.mic.level')}
      aria-valuemin={0}
      aria-valuemax={BAR_HEIGHTS.length}
      aria-valuenow={litBarCount}
      style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            index < litBarCount && styles.litBar,
            {width: 5 * scale, height: height * scale},
          ]}
        />
      ))}
    </View>
  );
}

/** A section that shows that the microphone is capturing, or why it has stopped. */
export function ListeningSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const isInterrupted = useInputStatus('mic') === 'interrupted';
  return (
    <Section
      icon="mic"
      title={title}
      trailing={
        !isInterrupted && (
          <Pill color={PALETTES.fa.light}>
            <AppText variant="caption">{t('pause.listening')}</AppText>
            <LevelMeter />
          </Pill>
        )
      }>
      {isInterrupted && (
        <Notice tone="warning" text={t('inputDevice.mic.interrupted')} />
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {borderRadius: RADII.pill, backgroundColor: COLORS.disabledEdge},
  litBar: {backgroundColor: PALETTES.fa.dark},
});
