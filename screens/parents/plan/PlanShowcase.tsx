import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PALETTES, SPACING} from '../../../config/theme';
import {useAppStore} from '../../../store/AppStoreContext';
import {selectHasPlan} from '../../../store/selectors';
import {Footnote} from '../Footnote';
import {BenefitGallery} from './BenefitGallery';
import {PLAN_CONTENTS} from './planContents';
import {usePlanLayout} from './usePlanLayout';

/** What the plan unlocks and what stays free. */
export function PlanShowcase({style}: {style: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const {isTall} = usePlanLayout();
  const hasPlan = useAppStore(selectHasPlan);
  const {lessons, songs, gameCount, freeStickerCount} = PLAN_CONTENTS;
  const padding = isTall ? SPACING.lg : SPACING.sm;
  return (
    <Card style={[styles.card, style]}>
      <View style={[styles.sky, {padding}]}>
        <AppText
          role="heading"
          variant={isTall ? 'heading' : 'button'}
          color={PALETTES.la.dark}
          align="center">
          {t('plan.headline', {lessonCount: lessons.paid})}
        </AppText>
        <BenefitGallery />
      </View>
      <View style={[styles.facts, {padding}]}>
        <Footnote
          icon="gift"
          text={t('plan.freeContent', {
            lessonCount: lessons.free,
            songCount: songs.free,
            gameCount,
            stickerCount: freeStickerCount,
          })}
        />
        <Footnote
          icon="map"
          text={t(hasPlan ? 'plan.landOrder' : 'plan.landOrderAdvice')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  sky: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    backgroundColor: PALETTES.la.light,
  },
  facts: {gap: SPACING.xs},
});
