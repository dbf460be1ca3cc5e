import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {ChoiceButton} from '../../components/buttons/ChoiceButton';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {RoundButton} from '../../components/buttons/RoundButton';
import {GuideCharacter} from '../../components/GuideCharacter';
import {useLayout} from '../../components/layout/LayoutContext';
import {Sheet} from '../../components/Sheet';
import {COLORS, PALETTES, SPACING, TEAL} from '../../config/theme';
import type {NarrationLineId} from '../../content/narration';
import type {CharacterKey} from '../../domain/characters';
import {useAppStore} from '../../store/AppStoreContext';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import {useInputSelection} from './useInputSelection';
import type {PauseReason} from './usePause';

const PROMPT_LINE_IDS: Record<PauseReason, NarrationLineId> = {
  requested: 'paused',
  midi: 'pianoUnplugged',
  mic: 'microphoneStopped',
};

function InputSwitch() {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {activeKind, readyKinds} = useInputSelection();
  const selectInputKind = useAppStore(state => state.selectInputKind);
  if (readyKinds.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" style={styles.inputs}>
      {readyKinds.map(kind => (
        <ChoiceButton
          key={kind}
          isSelected={kind === activeKind}
          label={t(`common.inputs.${kind}`)}
          onPress={() => selectInputKind(kind)}
          faceStyle={{width: 88 * scale, height: 56 * scale}}>
          <Icon name={kind} size={26 * scale} color={COLORS.textPrimary} />
          <AppText size={13 * scale}>{t(`common.inputs.${kind}`)}</AppText>
        </ChoiceButton>
      ))}
    </View>
  );
}

interface PauseSheetProps {
  reason: PauseReason;
  characterKey: CharacterKey;
  onResume(): void;
  onRestart(): void;
  onLeave(): void;
}

export function PauseSheet({
  reason,
  characterKey,
  onResume,
  onRestart,
  onLeave,
}: PauseSheetProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const selectInputKind = useAppStore(state => state.selectInputKind);
  const {activeKind} = useInputSelection();
  const speakPrompt = useSpokenPrompt([PROMPT_LINE_IDS[reason]]);

  function resumeOnScreen() {
    selectInputKind('screen');
    onResume();
  }

  return (
    <DoubleTapGuard isOverlay>
      <Sheet edgeColor={PALETTES[characterKey].base}>
        <View style={styles.columns}>
          <GuideCharacter
            characterKey={characterKey}
            pose={reason === 'requested' ? 'idle' : 'encourage'}
            size={170 * scale}
            onPress={speakPrompt}
          />
          <View style={[styles.controls, {gap: SPACING.lg * scale}]}>
            <AppText role="heading" variant="title" align="center">
              {reason === 'requested'
                ? t('pause.title')
                : t(`pause.lost.${reason}`)}
            </AppText>
            <View style={[styles.actions, {gap: SPACING.xl * scale}]}>
              <RoundButton
                icon="map"
                iconColor={TEAL.strong}
                label={t('pause.leave')}
                onPress={onLeave}
              />
              <RoundButton
                icon="retry"
                iconColor={PALETTES.re.strong}
                label={t('pause.restart')}
                onPress={onRestart}
              />
              {reason === 'mic' && activeKind === 'mic' && (
                <RoundButton
                  icon="mic"
                  iconColor={TEAL.strong}
                  label={t('pause.listenAgain')}
                  onPress={onResume}
                />
              )}
              {reason === 'requested' ? (
                <PrimaryButton
                  icon="play"
                  label={t('pause.resume')}
                  onPress={onResume}
                />
              ) : (
                <PrimaryButton
                  icon="screen"
                  label={t('pause.useScreen')}
                  onPress={resumeOnScreen}
                />
              )}
            </View>
            {reason === 'requested' && <InputSwitch />}
          </View>
        </View>
      </Sheet>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'center'},
  controls: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  actions: {flexDirection: 'row', alignItems: 'center'},
  inputs: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm},
});
