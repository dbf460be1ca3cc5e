import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {Button} from '../../../components/buttons/Button';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL} from '../../../config/theme';
import {INPUT_KINDS, type InputKind} from '../../../domain/input';

const SIDEBAR_WIDTH = 214;
const SIDEBAR_PICTURE_WIDTH = 82;
/** In design points. Beyond any of these limits, the choices go above the panel. */
const SIDEBAR_LIMITS = {minWidth: 620, maxHeight: 480, maxFontScale: 1.3};
const MAX_PICTURE_WIDTHS = {withPanel: 150, withoutPanel: 260};

interface InputChoicesProps {
  /** While null, the choices fill the screen and `children` are hidden. */
  selectedKind: InputKind | null;
  onSelect(kind: InputKind): void;
  /** The panel of `selectedKind`. */
  children: ReactNode;
}

export function InputChoices({
  selectedKind,
  onSelect,
  children,
}: InputChoicesProps) {
  const {t} = useTranslation();
  const {contentWidth, contentHeight, scale} = useLayout();
  const {fontScale} = useWindowDimensions();
  const hasPanel = selectedKind !== null;
  const isSidebar =
    hasPanel &&
    contentWidth >= SIDEBAR_LIMITS.minWidth * scale &&
    contentHeight <= SIDEBAR_LIMITS.maxHeight * scale &&
    fontScale <= SIDEBAR_LIMITS.maxFontScale;
  const gap = SPACING.md * scale;
  const tilePictureWidth = Math.min(
    contentWidth / INPUT_KINDS.length - 3 * gap,
    contentHeight / 2,
    MAX_PICTURE_WIDTHS[hasPanel ? 'withPanel' : 'withoutPanel'] * scale,
  );
  const align = isSidebar ? 'left' : 'center';

  return (
    <View style={[hasPanel && styles.body, isSidebar && styles.row, {gap}]}>
      <View
        role="radiogroup"
        style={
          isSidebar
            ? [styles.sidebar, {width: SIDEBAR_WIDTH * scale}]
            : [styles.row, {gap}]
        }>
        {INPUT_KINDS.map(kind => {
          const isSelected = kind === selectedKind;
          const choice = t(`inputDevice.choices.${kind}`, {
            returnObjects: true,
          });
          return (
            <Button
              key={kind}
              role="radio"
              isChecked={isSelected}
              label={`${choice.title}. ${choice.description}`}
              onPress={() => onSelect(kind)}
              hasBorder
              faceColor={isSelected ? TEAL.light : COLORS.white}
              edgeColor={isSelected ? TEAL.strong : COLORS.border}
              style={!isSidebar && styles.flexible}
              faceStyle={isSidebar ? styles.sidebarFace : styles.tileFace}>
              <Picture
                name={`inputDevice/${kind}`}
                width={
                  isSidebar ? SIDEBAR_PICTURE_WIDTH * scale : tilePictureWidth
                }
              />
              <View style={isSidebar ? styles.flexible : styles.tileText}>
                <AppText variant={isSidebar ? 'body' : 'button'} align={align}>
                  {choice.title}
                </AppText>
                <AppText
                  variant="caption"
                  color={COLORS.textSecondary}
                  align={align}>
                  {isSidebar ? choice.hint : choice.description}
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
        })}
      </View>
      {hasPanel && (
        <View style={[isSidebar ? styles.flexible : styles.body, {gap}]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  row: {flexDirection: 'row'},
  flexible: {flex: 1},
  sidebar: {gap: SPACING.sm},
  sidebarFace: {flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs},
  tileFace: {
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  tileText: {alignSelf: 'stretch'},
  check: {position: 'absolute', top: -6, right: -6},
});
