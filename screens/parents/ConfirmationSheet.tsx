import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/buttons/TextButton';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {Sheet} from '../../components/Sheet';
import {COLORS, PALETTES, SPACING} from '../../config/theme';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import {useColumnLayout} from './useColumnLayout';

/** In design points. */
const TEXT_WIDTH = 420;

interface ConfirmationSheetProps {
  title: string;
  warning: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost. */
export function ConfirmationSheet({
  title,
  warning,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const {t} = useTranslation();
  const {contentWidth} = useLayout();
  const {gap, textScale, hasLargeText} = useColumnLayout();
  const width = Math.min(TEXT_WIDTH * textScale, contentWidth - 4 * gap);
  return (
    <DoubleTapGuard isOverlay>
      <Sheet>
        <ScrollView style={{width}} contentContainerStyle={styles.content}>
          {!hasLargeText && (
            <IconWell
              icon="warning"
              size={52}
              color={PALETTES.do.dark}
              backgroundColor={PALETTES.do.light}
            />
          )}
          <AppText
            role="heading"
            variant={hasLargeText ? 'button' : 'heading'}
            align="center">
            {title}
          </AppText>
          <AppText
            variant="paragraph"
            color={COLORS.textSecondary}
            align="center">
            {warning}
          </AppText>
        </ScrollView>
        {/* Outside the scroll view, so that large text cannot push them out of sight. */}
        <View style={[styles.buttons, {width}]}>
          <TextButton
            tone="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <TextButton
            tone="destructive"
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Sheet>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: SPACING.sm},
  buttons: {flexDirection: 'row', gap: SPACING.md},
  button: {flex: 1},
});
