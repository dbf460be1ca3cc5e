import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character, type CharacterPose} from '../../../components/art/Character';
import {Card} from '../../../components/Card';
import {COLORS, SPACING} from '../../../config/theme';
import {usePlanLayout} from './usePlanLayout';

const CHARACTER_SIZES = {short: 92, tall: 190};

interface StatusCardProps {
  pose: CharacterPose;
  title: string;
  text: string;
  edgeColor?: string;
  children?: ReactNode;
}

/** Takes the place of the offers while there are none to show. */
export function StatusCard({
  pose,
  title,
  text,
  edgeColor,
  children,
}: StatusCardProps) {
  const {isTall, hasTwoColumns, scale} = usePlanLayout();
  const isUpright = isTall && hasTwoColumns;
  const align = isUpright ? 'center' : 'left';
  return (
    <Card
      edgeColor={edgeColor}
      style={[styles.card, {padding: SPACING.md * scale}]}>
      <View style={isUpright ? styles.column : styles.row}>
        <Character
          characterKey="sol"
          pose={pose}
          size={CHARACTER_SIZES[isUpright ? 'tall' : 'short'] * scale}
        />
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={!isUpright && styles.text}>
          <AppText variant="button" align={align}>
            {title}
          </AppText>
          <AppText
            variant="paragraph"
            color={COLORS.textSecondary}
            align={align}>
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'center', gap: SPACING.md},
  column: {alignItems: 'center', gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
