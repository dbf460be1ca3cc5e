import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/Card';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL} from '../../config/theme';
import {createGateQuestion} from '../../domain/parentGate';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {useTimeout} from '../hooks/useTimeout';
import type {ScreenProps} from '../navigation/routes';
import {ParentScreen} from './ParentScreen';
import {TabletIllustration} from './TabletIllustration';
import {useColumnLayout} from './useColumnLayout';

const MS_PER_SECOND = 1000;

function useRemainingBlockSeconds(): number {
  const {clock} = useServices();
  const blockedUntilMs = useAppStore(state => state.gateBlockedUntilMs);
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = Math.max(0, blockedUntilMs - clock.getMonotonicMs());

  const untilNextSecondMs = remainingMs % MS_PER_SECOND || MS_PER_SECOND;
  useTimeout(
    remainingMs > 0 ? untilNextSecondMs : null,
    () => setTickCount(tickCount + 1),
    tickCount,
  );

  return Math.ceil(remainingMs / MS_PER_SECOND);
}

function GateQuestion({onAnswer}: {onAnswer(isCorrect: boolean): void}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {random} = useServices();
  const [{factors, answer, choices}] = useState(() =>
    createGateQuestion(random),
  );
  const question = t('gate.question', {
    first: t(`gate.factors.${factors[0]}`),
    second: t(`gate.factors.${factors[1]}`),
  });
  return (
    <>
      <AppText color={COLORS.textSecondary}>{t('gate.instruction')}</AppText>
      <AppText role="heading" variant="title" align="center">
        {question.charAt(0).toUpperCase() + question.slice(1)}
      </AppText>
      <View style={styles.choices}>
        {choices.map(choice => (
          <Button
            key={choice}
            label={String(choice)}
            onPress={() => onAnswer(choice === answer)}
            edgeColor={TEAL.base}
            faceStyle={{minWidth: 96 * scale, minHeight: 64 * scale}}>
            <AppText variant="title" color={TEAL.dark}>
              {choice}
            </AppText>
          </Button>
        ))}
      </View>
    </>
  );
}

export function ParentGateScreen({
  navigation,
  route,
}: ScreenProps<'ParentGate'>) {
  const {t} = useTranslation();
  const {hasLargeText} = useColumnLayout();
  const isUnlocked = useAppStore(state => state.isParentAreaUnlocked);
  const answerGate = useAppStore(state => state.answerGate);
  const remainingSeconds = useRemainingBlockSeconds();
  const isBlocked = remainingSeconds > 0;
  const hasAnsweredRef = useRef(false);
  // The question itself is never spoken.
  useSpokenPrompt(['gateForGrownUps']);

  // The destination exists in the navigator only after the render that follows the unlock.
  useEffect(() => {
    if (isUnlocked) {
      navigation.replace(route.params.destination);
    }
  }, [isUnlocked, navigation, route.params.destination]);

  function handleAnswer(isCorrect: boolean) {
    // Tapping several choices in quick succession must not find the answer.
    if (hasAnsweredRef.current) {
      return;
    }
    hasAnsweredRef.current = true;
    answerGate(isCorrect);
    if (!isCorrect) {
      navigation.goBack();
    }
  }

  return (
    <ParentScreen title={t('gate.title')}>
      <View style={styles.center}>
        <Card style={[styles.card, hasLargeText && styles.compactCard]}>
          {!hasLargeText && (
            <IconWell
              icon={isBlocked ? 'clock' : 'parents'}
              size={56}
              color={TEAL.dark}
              backgroundColor={TEAL.light}
            />
          )}
          {isBlocked ? (
            <>
              <AppText role="heading" variant="title" align="center">
                {t('gate.blockedTitle')}
              </AppText>
              <AppText color={COLORS.textSecondary} align="center">
                {t('gate.blocked', {count: remainingSeconds})}
              </AppText>
            </>
          ) : (
            <GateQuestion onAnswer={handleAnswer} />
          )}
        </Card>
      </View>
      <TabletIllustration characterKey="si" />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  center: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  card: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
  },
  compactCard: {paddingVertical: SPACING.xs},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.lg,
    marginTop: SPACING.sm,
  },
});
