import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/theme';

export const DOUBLE_TAP_WINDOW_MS = 350;

interface DoubleTapGuardProps {
  /** Covers the screen: around a sheet, or empty, over what a sheet has just uncovered. */
  isOverlay?: boolean;
  children?: ReactNode;
}

/**
 * Ignores touches just after its content appears or regains focus. The second tap of a double
 * tap would otherwise land on whatever replaced the button: another button, or a wrong key.
 */
export function DoubleTapGuard({
  isOverlay = false,
  children,
}: DoubleTapGuardProps) {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => setAcceptsTouches(true),
        DOUBLE_TAP_WINDOW_MS,
      );
      return () => {
        clearTimeout(timer);
        setAcceptsTouches(false);
      };
    }, []),
  );

  return (
    <View
      style={[
        isOverlay ? styles.overlay : styles.content,
        !acceptsTouches && styles.blocked,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, overflow: 'hidden'},
  overlay: {...StyleSheet.absoluteFill, zIndex: 2, pointerEvents: 'box-none'},
  // On Android, gesture-handler passes touches through a view that has no background.
  blocked: {pointerEvents: 'box-only', backgroundColor: `${COLORS.white}01`},
});
