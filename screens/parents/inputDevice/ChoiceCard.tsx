import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {ChoiceButton} from '../../../components/buttons/ChoiceButton';
import {COLORS, RADII, SPACING} from '../../../config/theme';
import type {InputKind} from '../../../domain/input';

/** Where the cards stand: left of the panel, across the screen, or one above another. */
export type ChoiceArrangement = 'sidebar' | 'row' | 'column';

interface ChoiceCardProps {
  kind: InputKind;
  arrangement: ChoiceArrangement;
  pictureWidth: number;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({
  kind,
  arrangement,
  pictureWidth,
  isSelected,
  onPress,
}: ChoiceCardProps) {
  const {t} = useTranslation();
  const choice = t(`inputDevice.choices.${kind}`, {returnObjects: true});
  const isCompact = arrangement === 'sidebar';
  const isInRow = arrangement === 'row';
  const align = isInRow ? 'center' : 'left';
  return (
    <ChoiceButton
      isSelected={isSelected}
      label={choice.title}
      hint={choice.description}
      onPress={onPress}
      radius={RADII.card}
      style={isInRow && styles.flexible}
      faceStyle={faceStyles[arrangement]}>
      <Picture name={`inputDevice/${kind}`} width={pictureWidth} />
      <View style={isInRow ? styles.stretched : styles.flexible}>
        <AppText variant={isCompact ? 'body' : 'button'} align={align}>
          {choice.title}
        </AppText>
        <AppText
          variant={arrangement === 'column' ? 'paragraph' : 'caption'}
          color={COLORS.textSecondary}
          align={align}>
          {isCompact ? choice.hint : choice.description}
        </AppText>
      </View>
    </ChoiceButton>
  );
}

const faceStyles = StyleSheet.create({
  sidebar: {flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs},
  row: {justifyContent: 'flex-start', gap: SPACING.xs, padding: SPACING.md},
  column: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});

const styles = StyleSheet.create({
  flexible: {flex: 1},
  stretched: {alignSelf: 'stretch'},
});
