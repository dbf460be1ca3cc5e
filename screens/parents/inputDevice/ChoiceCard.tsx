import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {Button} from '../../../components/buttons/Button';
import {IconWell} from '../../../components/IconWell';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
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
    <Button
      role="radio"
      isChecked={isSelected}
      label={choice.title}
      hint={choice.description}
      onPress={onPress}
      hasBorder
      faceColor={isSelected ? TEAL.light : COLORS.white}
      edgeColor={isSelected ? TEAL.strong : COLORS.border}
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
      {isSelected && (
        <IconWell
          icon="check"
          size={24}
          color={COLORS.white}
          backgroundColor={TEAL.dark}
          style={styles.check}
        />
      )}
    </Button>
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
  check: {position: 'absolute', top: -6, right: -6},
});
