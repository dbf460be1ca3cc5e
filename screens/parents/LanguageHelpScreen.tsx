import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/buttons/TextButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES, SPACING} from '../../config/theme';
import {NumberedSteps} from './NumberedSteps';
import {OpenSettingsButton} from './OpenSettingsButton';
import {ParentScreen} from './ParentScreen';
import {SectionCard} from './SectionCard';
import {TabletIllustration} from './TabletIllustration';
import {TwoColumns} from './TwoColumns';

type PlatformName = 'ios' | 'android';

function Steps({steps, note}: {steps: readonly string[]; note: string}) {
  const {scale} = useLayout();
  return (
    <View style={[styles.steps, {gap: SPACING.xs * scale}]}>
      <NumberedSteps steps={steps} />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {note}
      </AppText>
    </View>
  );
}

export function LanguageHelpScreen() {
  const {t} = useTranslation();
  const devicePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  const [platform, setPlatform] = useState<PlatformName>(devicePlatform);
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  const help = t(`languageHelp.${platform}`, {returnObjects: true});

  // App Review guideline 2.3.10 forbids naming another mobile platform in an iOS app.
  const platformButton = devicePlatform !== 'ios' && (
    <TextButton
      tone="secondary"
      label={t(`languageHelp.showSteps.${otherPlatform}`)}
      onPress={() => setPlatform(otherPlatform)}
    />
  );

  return (
    <ParentScreen
      title={t('parentsHome.links.LanguageHelp')}
      headerTrailing={platformButton}>
      <TwoColumns>
        <SectionCard
          title={t('languageHelp.languageTitle')}
          icon="globe"
          palette={PALETTES.fa}>
          <Steps
            steps={t('languageHelp.languageSteps', {returnObjects: true})}
            note={help.languageNote}
          />
          {platform === devicePlatform && <OpenSettingsButton />}
        </SectionCard>
        <SectionCard
          title={t('languageHelp.voiceTitle')}
          icon="speaker"
          palette={PALETTES.re}>
          <Steps steps={help.voiceSteps} note={t('languageHelp.voiceNote')} />
        </SectionCard>
      </TwoColumns>
      <TabletIllustration characterKey="mi" />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  steps: {flexGrow: 1},
});
