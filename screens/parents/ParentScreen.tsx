import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MaxFontScaleContext} from '../../components/AppText';
import {HeaderButton} from '../../components/buttons/HeaderButton';
import {Header} from '../../components/Header';
import {LayoutContext, useLayout} from '../../components/layout/LayoutContext';
import {ScreenContent} from '../../components/ScreenContent';
import {SPACING, TEAL, TOUCH_TARGETS} from '../../config/theme';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';

const HEADER_HEIGHT = 62;
/** Parents read more and tap more precisely than children, so a tablet enlarges less. */
const MAX_SCALE = 1.25;
const MAX_FONT_SCALE = {header: 1.3, body: 2};

interface ParentScreenProps {
  title: string;
  headerTrailing?: ReactNode;
  /** Lies over the screen while it is set. */
  sheet?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of every screen in the parent area: its header and a scrolling body that follows
 * the system's text size. `useLayout` gives its scale only to components inside it.
 */
export function ParentScreen({
  title,
  headerTrailing,
  sheet,
  children,
}: ParentScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appLayout = useLayout();
  const layout = useMemo(
    () => ({...appLayout, scale: Math.min(appLayout.scale, MAX_SCALE)}),
    [appLayout],
  );
  const {insets, scale} = layout;
  const gap = SPACING.md * scale;

  return (
    <LayoutContext value={layout}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.body}>
        <ScreenContent isCovered={Boolean(sheet)}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.header}>
            <Header
              color={TEAL.dark}
              title={title}
              titleVariant="heading"
              height={HEADER_HEIGHT}
              leading={
                <HeaderButton
                  icon="back"
                  size={TOUCH_TARGETS.parent}
                  label={t('common.back')}
                  onPress={navigation.goBack}
                />
              }
              trailing={headerTrailing}
            />
          </MaxFontScaleContext>
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.body,
              {
                gap,
                paddingTop: gap,
                paddingLeft: insets.left,
                paddingRight: insets.right,
                paddingBottom: insets.bottom,
              },
            ]}>
            {children}
          </ScrollView>
        </ScreenContent>
        {sheet ?? <DoubleTapGuard isOverlay />}
      </MaxFontScaleContext>
    </LayoutContext>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1},
});
