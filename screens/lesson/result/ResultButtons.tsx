import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {RoundButton} from '../../../components/buttons/RoundButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import {PALETTES, PINK, SPACING, TEAL} from '../../../config/theme';
import type {
  ResultAction,
  ResultActions,
} from '../../../domain/play/resultActions';
import {ModeButton} from '../ModeButton';
import {MODE_STYLES} from '../modeStyles';

const ACTION_STYLES = {
  map: {icon: 'map', color: TEAL.strong},
  retry: {icon: 'retry', color: PALETTES.re.strong},
  next: {icon: 'next', color: PINK.strong},
  bothHands: {icon: 'bothHands', color: PINK.strong},
} as const;

interface ResultButtonsProps {
  actions: ResultActions;
  onAction(action: ResultAction): void;
}

export function ResultButtons({
  actions: {primary, secondary, invited},
  onAction,
}: ResultButtonsProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();

  function renderSecondary(action: ResultAction) {
    if (action === 'hardPart' || action === 'inTime' || action === 'reading') {
      return (
        <ModeButton
          key={action}
          kind={action}
          isInvited={action === invited}
          onPress={() => onAction(action)}
        />
      );
    }
    const {icon, color} = ACTION_STYLES[action];
    return (
      <RoundButton
        key={action}
        icon={icon}
        iconColor={color}
        label={t(`result.actions.${action}`)}
        onPress={() => onAction(action)}
      />
    );
  }

  return (
    <View
      style={[
        styles.row,
        {gap: (secondary.length > 2 ? SPACING.sm : SPACING.lg) * scale},
      ]}>
      {secondary.map(renderSecondary)}
      <PrimaryButton
        size={82}
        icon={
          primary === 'hardPart'
            ? MODE_STYLES.hardPart.icon
            : ACTION_STYLES[primary].icon
        }
        label={
          primary === 'hardPart'
            ? t('lesson.modes.hardPart')
            : t(`result.actions.${primary}`)
        }
        onPress={() => onAction(primary)}
        style={{marginLeft: SPACING.sm * scale}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
