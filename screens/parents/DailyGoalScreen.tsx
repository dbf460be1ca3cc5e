import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Character} from '../../components/art/Character';
import {RoundButton} from '../../components/buttons/RoundButton';
import {Card} from '../../components/Card';
import {ChildName} from '../../components/ChildName';
import {
  COLORS,
  PALETTES,
  SPACING,
  TEAL,
  TOUCH_TARGETS,
} from '../../config/theme';
import {
  getWholeMinutes,
  isGoalReached,
} from '../../domain/practice/practiceWeek';
import {DAILY_GOAL_MINUTES, type Profile} from '../../domain/profile';
import {clamp} from '../../domain/statistics';
import {useAppStore} from '../../store/AppStoreContext';
import {NoChildrenNotice} from './NoChildrenNotice';
import {Notice} from './Notice';
import {ParentScreen} from './ParentScreen';
import {ProfileGrid} from './ProfileGrid';
import {ProgressBar} from './ProgressBar';
import {TabletIllustration} from './TabletIllustration';
import {useColumnLayout} from './useColumnLayout';

const STEP_MINUTES = 5;
/** More cards fill a tablet by themselves. */
const MAX_PROFILES_WITH_ILLUSTRATION = 2;
/** In design points, as are the sizes below. */
const MAX_CONTROLS_WIDTH = 320;
const CHARACTER_SIZES = {compact: 84, large: 150};

function GoalStepper({
  profile: {id, name, dailyGoalMinutes},
}: {
  profile: Profile;
}) {
  const {t} = useTranslation();
  const updateProfile = useAppStore(state => state.updateProfile);
  const {minimum, maximum} = DAILY_GOAL_MINUTES;

  function renderStepButton(icon: 'minus' | 'plus', changeMinutes: number) {
    const minutes = clamp(dailyGoalMinutes + changeMinutes, minimum, maximum);
    return (
      <RoundButton
        icon={icon}
        iconColor={TEAL.dark}
        size={TOUCH_TARGETS.parent}
        label={t(`dailyGoal.${icon}`, {name})}
        isDisabled={minutes === dailyGoalMinutes}
        onPress={() => updateProfile(id, {dailyGoalMinutes: minutes})}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderStepButton('minus', -STEP_MINUTES)}
      <AppText
        variant="number"
        align="center"
        aria-live="polite"
        style={styles.fill}>
        {t('report.values.minutes', {count: dailyGoalMinutes})}
      </AppText>
      {renderStepButton('plus', STEP_MINUTES)}
    </View>
  );
}

interface GoalCardProps {
  profile: Profile;
  isOnlyChild: boolean;
}

function GoalCard({profile, isOnlyChild}: GoalCardProps) {
  const {t} = useTranslation();
  const {gap, scale, textScale, isTall} = useColumnLayout();
  const activeSeconds = useAppStore(
    state => state.readToday(profile.id).activeSeconds,
  );
  const {avatarCharacter, dailyGoalMinutes, name} = profile;
  const palette = PALETTES[avatarCharacter];
  const todayMinutes = getWholeMinutes(activeSeconds);
  const isReached = isGoalReached(activeSeconds, dailyGoalMinutes);
  const isLarge = isTall || isOnlyChild;
  return (
    <Card
      edgeColor={palette.base}
      style={[
        styles.row,
        styles.card,
        {paddingHorizontal: gap, paddingVertical: isLarge ? gap : SPACING.xs},
      ]}>
      <Character
        characterKey={avatarCharacter}
        pose={isReached ? 'cheer' : 'idle'}
        size={CHARACTER_SIZES[isLarge ? 'large' : 'compact'] * scale}
      />
      <View
        style={[
          styles.fill,
          {
            maxWidth: MAX_CONTROLS_WIDTH * textScale,
            gap: isLarge ? SPACING.sm : SPACING.xs,
          },
        ]}>
        <ChildName role="heading" variant="button" align="center" name={name} />
        <GoalStepper profile={profile} />
        <ProgressBar
          fraction={todayMinutes / dailyGoalMinutes}
          color={palette.strong}
        />
        <AppText variant="caption" align="center" color={COLORS.textSecondary}>
          {t(isReached ? 'dailyGoal.todayReached' : 'dailyGoal.today', {
            minutes: todayMinutes,
          })}
        </AppText>
      </View>
    </Card>
  );
}

export function DailyGoalScreen() {
  const {t} = useTranslation();
  const profiles = useAppStore(state => state.profiles);
  return (
    <ParentScreen title={t('parentsHome.links.DailyGoal')}>
      {profiles.length === 0 ? (
        <NoChildrenNotice />
      ) : (
        <ProfileGrid>
          {profiles.map(profile => (
            <GoalCard
              key={profile.id}
              profile={profile}
              isOnlyChild={profiles.length === 1}
            />
          ))}
        </ProfileGrid>
      )}
      <Notice tone="info" icon="lightbulb" text={t('dailyGoal.advice')} />
      {profiles.length <= MAX_PROFILES_WITH_ILLUSTRATION && (
        <TabletIllustration characterKey="re" />
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  card: {flexGrow: 1, justifyContent: 'center'},
  fill: {flex: 1},
});
