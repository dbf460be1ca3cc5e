import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import {Entrance} from '../../components/motion/Motion';
import {Pill} from '../../components/Pill';
import {useLanguage} from '../../config/i18n/useLanguage';
import {COLORS, PINK} from '../../config/theme';
import {NARRATION_LINES, type NarrationLineId} from '../../content/narration';
import {getItemAt} from '../../domain/getItemAt';

const PRAISE_LINE_IDS = [
  'gamePraiseYes',
  'gamePraiseGreat',
  'gamePraiseHooray',
  'gamePraiseSuper',
  'gamePraiseLovely',
  'gamePraiseWow',
  'gamePraiseBravo',
] as const;

/** Consecutive questions never get the same praise. */
export function getPraiseLineId(questionIndex: number): NarrationLineId {
  return getItemAt(PRAISE_LINE_IDS, questionIndex % PRAISE_LINE_IDS.length);
}

/** Shows the words that are being spoken and the points that they are for. */
export function Praise({
  lineId,
  points,
}: {
  lineId: NarrationLineId;
  points: number;
}) {
  const {scale} = useLayout();
  const language = useLanguage();
  return (
    <Entrance preset="popIn">
      <Pill style={styles.pill}>
        {points > 0 && (
          <>
            <Picture name="props/starSmall" width={28 * scale} />
            <AppText variant="number">{`+${points}`}</AppText>
          </>
        )}
        <AppText variant="number" color={PINK.dark} numberOfLines={1}>
          {NARRATION_LINES[lineId][language]}
        </AppText>
      </Pill>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  pill: {borderWidth: 3, borderColor: COLORS.star},
});
