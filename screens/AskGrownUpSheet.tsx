import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Picture} from '../components/art/Picture';
import {PrimaryButton} from '../components/buttons/PrimaryButton';
import {GuideCharacter} from '../components/GuideCharacter';
import {useLayout} from '../components/layout/LayoutContext';
import {Entrance} from '../components/motion/Motion';
import {Sheet} from '../components/Sheet';
import {COLORS, SPACING} from '../config/theme';
import type {CharacterKey} from '../domain/characters';
import {useSoundEffects} from './hooks/useSoundEffects';
import {useSpokenPrompt} from './hooks/useSpokenPrompt';
import {DoubleTapGuard} from './navigation/DoubleTapGuard';
import {useBackInterceptor} from './navigation/useBackInterceptor';

interface AskGrownUpSheetProps {
  characterKey: CharacterKey;
  onClose(): void;
}

/** Answers a tap on paid content. It shows no price and leads nowhere but back. */
export function AskGrownUpSheet({characterKey, onClose}: AskGrownUpSheetProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const playEffect = useSoundEffects();
  const speakPrompt = useSpokenPrompt(['askGrownUp']);
  useBackInterceptor(true, onClose);
  useEffect(() => playEffect('padlock'), [playEffect]);

  return (
    <DoubleTapGuard isOverlay>
      <Sheet edgeColor={COLORS.amber}>
        <View style={styles.pictures}>
          <GuideCharacter
            characterKey={characterKey}
            pose="point"
            size={140 * scale}
            onPress={speakPrompt}
          />
          <Entrance preset="wiggle" delayMs={300}>
            <Picture name="props/paidLock" height={112 * scale} />
          </Entrance>
        </View>
        <AppText role="heading" variant="title">
          {t('common.askGrownUp')}
        </AppText>
        <PrimaryButton
          icon="check"
          size={68}
          label={t('common.okay')}
          onPress={onClose}
        />
      </Sheet>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  pictures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
});
