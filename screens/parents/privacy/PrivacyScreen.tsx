import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {ChoiceButton} from '../../../components/buttons/ChoiceButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL, TOUCH_TARGETS} from '../../../config/theme';
import type {LegalDocumentId} from '../../../content/legal';
import type {ScreenProps} from '../../navigation/routes';
import {ParentScreen} from '../ParentScreen';
import {LegalDocumentView} from './LegalDocumentView';

const TABS = [
  {documentId: 'privacy', icon: 'shield'},
  {documentId: 'terms', icon: 'book'},
  {documentId: 'credits', icon: 'songs'},
] as const;

/** Keeps lines short enough to read on a tablet. */
const MAX_COLUMN_WIDTH = 860;

interface DocumentTabsProps {
  selectedId: LegalDocumentId;
  onSelect(documentId: LegalDocumentId): void;
}

function DocumentTabs({selectedId, onSelect}: DocumentTabsProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <View role="radiogroup" style={styles.tabs}>
      {TABS.map(({documentId, icon}) => {
        const label = t(`privacy.sections.${documentId}`);
        return (
          <ChoiceButton
            key={documentId}
            label={label}
            isSelected={documentId === selectedId}
            onPress={() => onSelect(documentId)}
            style={styles.tab}
            faceStyle={[
              styles.tabFace,
              {minHeight: TOUCH_TARGETS.parent * scale},
            ]}>
            <Icon
              name={icon}
              size={20 * scale}
              color={TEAL.dark}
              contrastColor={COLORS.white}
            />
            <AppText>{label}</AppText>
          </ChoiceButton>
        );
      })}
    </View>
  );
}

export function PrivacyScreen({route}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation();
  const [documentId, setDocumentId] = useState(
    route.params?.section ?? 'privacy',
  );
  return (
    <ParentScreen title={t('privacy.title')}>
      <View style={styles.column}>
        <DocumentTabs selectedId={documentId} onSelect={setDocumentId} />
        <LegalDocumentView key={documentId} documentId={documentId} />
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
  },
  tabs: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tab: {flexGrow: 1},
  tabFace: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
