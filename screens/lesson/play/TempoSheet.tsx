import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {Button} from '../../../components/buttons/Button';
import {PointingHand} from '../../../components/buttons/PointingHand';
import {RoundButton} from '../../../components/buttons/RoundButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Loop} from '../../../components/motion/Motion';
import {Sheet} from '../../../components/Sheet';
import {PALETTES, SPACING, TEAL} from '../../../config/theme';
import type {TempoChoice} from '../../../domain/play/playMode';
import {useSpokenPrompt} from '../../hooks/useSpokenPrompt';

const CHOICES = [
  {tempo: 'slow', characterKey: 'sol', pose: 'idle', motion: 'breathe'},
  {tempo: 'full', characterKey: 're', pose: 'cheer', motion: 'hop'},
] as const;

interface TempoSheetProps {
  onChoose(tempo: TempoChoice): void;
  onLeave(): void;
}

/** Explains playing in time, and asks for the turtle's tempo or the fox's. */
export function TempoSheet({onChoose, onLeave}: TempoSheetProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const speakPrompt = useSpokenPrompt(['chooseTempo']);
  return (
    <Sheet edgeColor={TEAL.base}>
      <View style={styles.header}>
        <RoundButton icon="back" label={t('common.back')} onPress={onLeave} />
        <AppText role="heading" variant="title">
          {t('lesson.modes.inTime')}
        </AppText>
        <RoundButton
          icon="speaker"
          iconColor={TEAL.dark}
          label={t('common.hearAgain')}
          onPress={speakPrompt}
        />
      </View>
      <View style={styles.choices}>
        {CHOICES.map(({tempo, characterKey, pose, motion}) => (
          <View key={tempo}>
            <Button
              label={t(`lesson.tempos.${tempo}`)}
              onPress={() => onChoose(tempo)}
              hasBorder
              faceColor={PALETTES[characterKey].light}
              edgeColor={PALETTES[characterKey].base}
              faceStyle={{width: 190 * scale, height: 186 * scale}}>
              <Loop preset={motion}>
                <Character
                  characterKey={characterKey}
                  pose={pose}
                  size={140 * scale}
                />
              </Loop>
              <AppText variant="button">{t(`lesson.tempos.${tempo}`)}</AppText>
            </Button>
            {tempo === 'slow' && <PointingHand style={styles.hand} />}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  choices: {flexDirection: 'row', gap: SPACING.lg},
  hand: {right: 0, bottom: SPACING.xl},
});
