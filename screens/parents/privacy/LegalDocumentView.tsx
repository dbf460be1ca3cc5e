import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../components/layout/LayoutContext';
import {useLanguage} from '../../../config/i18n/useLanguage';
import {LEGAL_URLS} from '../../../config/legal';
import {PALETTES, SPACING, TEAL} from '../../../config/theme';
import {LEGAL_DOCUMENTS, type LegalDocumentId} from '../../../content/legal';
import {useServices} from '../../../services/ServicesContext';
import {ExternalLinkButton} from '../ExternalLinkButton';

const GUIDE_CHARACTERS = {privacy: 'sol', terms: 'si', credits: 'mi'} as const;
const CHARACTER_SIZE = 76;

function PublicPageLink({url}: {url: string}) {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <ExternalLinkButton
      tone="secondary"
      icon="externalLink"
      label={t('privacy.openOnline')}
      failureText={t('privacy.openFailed', {url})}
      onOpen={() => links.openUrl(url)}
    />
  );
}

export function LegalDocumentView({documentId}: {documentId: LegalDocumentId}) {
  const language = useLanguage();
  const {scale} = useLayout();
  const {summary, clauses} = LEGAL_DOCUMENTS[documentId];
  const characterKey = GUIDE_CHARACTERS[documentId];
  const url = documentId === 'credits' ? null : LEGAL_URLS[documentId];
  const padding = SPACING.lg * scale;
  return (
    <Card style={styles.card}>
      <View
        style={[
          styles.summary,
          {
            paddingHorizontal: padding,
            backgroundColor: PALETTES[characterKey].light,
          },
        ]}>
        <Character
          characterKey={characterKey}
          pose="wave"
          size={CHARACTER_SIZE * scale}
        />
        <AppText style={styles.summaryText}>{summary[language]}</AppText>
      </View>
      <View style={{padding, gap: padding}}>
        {clauses.map(({heading, paragraphs}) => (
          <View key={heading.en} style={styles.clause}>
            <AppText role="heading" variant="button" color={TEAL.dark}>
              {heading[language]}
            </AppText>
            {paragraphs.map((paragraph, index) => (
              <AppText key={index} variant="paragraph">
                {typeof paragraph === 'string'
                  ? paragraph
                  : paragraph[language]}
              </AppText>
            ))}
          </View>
        ))}
        {url && <PublicPageLink url={url} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  summaryText: {flex: 1},
  clause: {gap: SPACING.xs},
});
