import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/buttons/TextButton';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {Sheet} from '../../components/Sheet';
import {COLORS, PALETTES, SPACING} from '../../config/theme';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';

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
  const {scale} = useLayout();
  return (
    <DoubleTapGuard isOverlay>
      <Sheet>
        <ScrollView
          style={{width: 420 * scale}}
          contentContainerStyle={styles.content}>
          <IconWell
            icon="warning"
            size={52}
            color={PALETTES.do.dark}
            backgroundColor={PALETTES.do.light}
          />
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText
            variant="paragraph"
            color={COLORS.textSecondary}
            align="center">
            {warning}
          </AppText>
          <View style={styles.buttons}>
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
        </ScrollView>
      </Sheet>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: SPACING.sm},
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  button: {flex: 1},
});
