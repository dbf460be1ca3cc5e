import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../components/layout/LayoutContext';
import {SPACING} from '../../../config/theme';
import {INPUT_KINDS, type InputKind} from '../../../domain/input';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import {useColumnLayout} from '../useColumnLayout';
import {ChoiceCard, type ChoiceArrangement} from './ChoiceCard';

/** In design points, as are the pictures' widths. */
const SIDEBAR_WIDTH = 214;
const MAX_PICTURE_WIDTHS = {
  sidebar: {withPanel: 82, withoutPanel: 82},
  row: {withPanel: 150, withoutPanel: 260},
  column: {withPanel: 140, withoutPanel: 320},
};

function useArrangement(hasPanel: boolean): ChoiceArrangement {
  const {isStacked, isTall} = useColumnLayout();
  if (isStacked) {
    return 'column';
  }
  return hasPanel && !isTall ? 'sidebar' : 'row';
}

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
  const {contentWidth, contentHeight} = useLayout();
  const {scale, gap} = useColumnLayout();
  const hasPanel = selectedKind !== null;
  const arrangement = useArrangement(hasPanel);
  const isSidebar = arrangement === 'sidebar';
  const pictureWidth = Math.min(
    arrangement === 'row'
      ? contentWidth / INPUT_KINDS.length - 3 * gap
      : contentWidth / 2,
    contentHeight / 2,
    MAX_PICTURE_WIDTHS[arrangement][hasPanel ? 'withPanel' : 'withoutPanel'] *
      scale,
  );
  const groupStyles = {
    sidebar: {gap: SPACING.sm, width: SIDEBAR_WIDTH * scale},
    row: [styles.row, {gap}],
    column: {gap},
  };

  return (
    <View style={[styles.growing, isSidebar && styles.row, {gap}]}>
      <View role="radiogroup" style={groupStyles[arrangement]}>
        {INPUT_KINDS.map(kind => (
          <ChoiceCard
            key={kind}
            kind={kind}
            arrangement={arrangement}
            pictureWidth={pictureWidth}
            isSelected={kind === selectedKind}
            onPress={() => onSelect(kind)}
          />
        ))}
      </View>
      {hasPanel && (
        <View style={[isSidebar ? styles.flexible : styles.growing, {gap}]}>
          {children}
        </View>
      )}
      {/* The first choice moves the cards, so a second tap would land on another one. */}
      {hasPanel && <DoubleTapGuard isOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  row: {flexDirection: 'row'},
  flexible: {flex: 1},
});
