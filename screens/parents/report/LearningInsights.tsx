import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {useLayout} from '../../../components/layout/LayoutContext';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {COLORS, PALETTES, SPACING} from '../../../config/theme';
import {getLand, getStage, STAGES} from '../../../content';
import {getParentTip} from '../../../content/parentTips';
import {LESSONS_PER_STAGE} from '../../../domain/course';
import {
  findCurrentStage,
  type StageProgress,
} from '../../../domain/report/insights';
import {useAppStore} from '../../../store/AppStoreContext';
import {selectHasPlan} from '../../../store/selectors';
import {ProgressBar} from '../ProgressBar';
import {SectionCard} from '../SectionCard';
import {TwoColumns} from '../TwoColumns';
import {useColumnLayout} from '../useColumnLayout';
import {MissedNotesCard} from './MissedNotesCard';
import type {WeeklyReport} from './useWeeklyReport';

function CurrentStageCard({stageId, passedLessonCount}: StageProgress) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {scale} = useLayout();
  const stage = getStage(stageId);
  const land = getLand(stage.landId);
  const completionKey = land.isFree ? 'freeLandComplete' : 'courseComplete';
  return (
    <SectionCard
      title={t('report.learning.title')}
      icon="book"
      palette={PALETTES.la}>
      <View style={styles.stage}>
        <Character
          characterKey={land.characterKey}
          pose="sing"
          size={72 * scale}
        />
        <View style={styles.stageText}>
          <AppText variant="button">{t(stage.titleKey)}</AppText>
          <AppText variant="paragraph">
            {getParentTip(stageId).topic[language]}
          </AppText>
        </View>
      </View>
      <ProgressBar
        fraction={passedLessonCount / LESSONS_PER_STAGE}
        color={PALETTES[land.characterKey].strong}
      />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {passedLessonCount === LESSONS_PER_STAGE
          ? t(`report.learning.${completionKey}`)
          : t('report.learning.progress', {
              land: t(land.titleKey),
              count: passedLessonCount,
              total: LESSONS_PER_STAGE,
            })}
      </AppText>
    </SectionCard>
  );
}

/** The missed notes are the selected week's; the stage and its tip are always today's. */
export function LearningInsights({report}: {report: WeeklyReport}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {gap} = useColumnLayout();
  const hasPlan = useAppStore(selectHasPlan);
  const {lessons, readWeek} = report.child;
  const stageProgress = findCurrentStage({lessons, hasPlan}, STAGES.length);
  return (
    <View style={{gap}}>
      <TwoColumns>
        <CurrentStageCard {...stageProgress} />
        <MissedNotesCard
          missCountByKey={readWeek(report.weekStart).missCountByKey}
        />
      </TwoColumns>
      <SectionCard
        title={t('report.tipTitle')}
        icon="lightbulb"
        palette={PALETTES.mi}>
        <AppText variant="paragraph">
          {getParentTip(stageProgress.stageId).activity[language]}
        </AppText>
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  stageText: {flex: 1},
});
