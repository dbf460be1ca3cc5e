import {useTranslation} from 'react-i18next';
import {Footnote} from '../Footnote';
import {NoteReadout} from './NoteReadout';
import {Section, SectionGrid} from './Section';

export function ScreenPanel() {
  const {t} = useTranslation();
  return (
    <SectionGrid>
      <Section icon="screen" title={t('inputDevice.screen.title')}>
        <NoteReadout kind="screen" playsKeySounds />
        <Footnote icon="lightbulb" text={t('inputDevice.screen.hint')} />
      </Section>
    </SectionGrid>
  );
}
