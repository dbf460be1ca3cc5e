import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Picture} from '../../components/art/Picture';
import {Scenery} from '../../components/art/Scenery';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {RoundButton} from '../../components/buttons/RoundButton';
import {Card} from '../../components/Card';
import {CheeringCast} from '../../components/CheeringCast';
import {useLayout} from '../../components/layout/LayoutContext';
import {CelebrationBackdrop} from '../../components/motion/CelebrationBackdrop';
import {Entrance} from '../../components/motion/Motion';
import {Pill} from '../../components/Pill';
import {PALETTES, PINK, SPACING, TEAL} from '../../config/theme';
import {getWholeMinutes} from '../../domain/practice/practiceWeek';
import {useAppStore} from '../../store/AppStoreContext';
import {listCharacterRows} from '../characterRows';
import {useSoundEffects} from '../hooks/useSoundEffects';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {useBackInterceptor} from '../navigation/useBackInterceptor';

/** Of the size of a character. */
const PITCH_RATIO = 0.68;

export function GoalCelebration({onDismiss}: {onDismiss(): void}) {
  const {t} = useTranslation();
  const {insets, contentWidth, contentHeight, isPortrait, scale} = useLayout();
  const activeSeconds = useAppStore(state => state.today.activeSeconds);
  const playEffect = useSoundEffects();
  const speakPrompt = useSpokenPrompt(['goalReached']);
  useBackInterceptor(true, onDismiss);
  useEffect(() => playEffect('celebration'), [playEffect]);
  const rows = listCharacterRows(isPortrait);
  const characterSize = Math.min(
    contentWidth * (isPortrait ? 0.33 : 0.2),
    contentHeight * 0.35,
  );

  return (
    <>
      <Scenery characterKey="do" />
      <CelebrationBackdrop />
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom + SPACING.sm * scale,
          },
        ]}>
        <Entrance preset="popIn" style={styles.banner}>
          <Card
            edgeColor={PINK.base}
            style={[styles.row, styles.card, {gap: SPACING.lg * scale}]}>
            <Picture name="props/trophy" height={92 * scale} />
            <View style={styles.message}>
              <AppText role="heading" variant="display" color={PINK.dark}>
                {t('goal.title')}
              </AppText>
              <Pill color={PALETTES.fa.light}>
                <Icon name="goal" size={20 * scale} color={PALETTES.fa.dark} />
                <AppText variant="button" color={PALETTES.fa.dark}>
                  {t('goal.minutes', {minutes: getWholeMinutes(activeSeconds)})}
                </AppText>
              </Pill>
            </View>
          </Card>
        </Entrance>
        <View style={styles.message}>
          {rows.map((characterKeys, index) => (
            <CheeringCast
              key={index}
              characterKeys={characterKeys}
              size={characterSize}
              pitch={characterSize * PITCH_RATIO}
            />
          ))}
        </View>
        <View style={[styles.row, {gap: SPACING.xl * scale}]}>
          <RoundButton
            icon="speaker"
            iconColor={TEAL.strong}
            label={t('common.hearAgain')}
            onPress={speakPrompt}
          />
          <PrimaryButton
            icon="next"
            label={t('common.continue')}
            onPress={onDismiss}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', gap: SPACING.sm},
  banner: {flex: 1, justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  card: {paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm},
  message: {alignItems: 'center'},
});
