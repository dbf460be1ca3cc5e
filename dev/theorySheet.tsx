/**
 * Draws theory pages with their titles. The query string takes `language`, `width` (of a picture,
 * in points) and `pages`, a regular expression for the page ids.
 */
import {I18nextProvider} from 'react-i18next';
import {AppRegistry, StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {TheoryPicture} from '../components/theory/TheoryPicture';
import {createI18n} from '../config/i18n/createI18n';
import {SPACING} from '../config/theme';
import {THEORY_PAGES} from '../content/theory';
import {LANGUAGES} from '../domain/language';

const query = new URLSearchParams(window.location.search);
const language = LANGUAGES.find(code => code === query.get('language')) ?? 'en';
const width = Number(query.get('width') ?? 568);
const idPattern = new RegExp(query.get('pages') ?? '');

function TheorySheet() {
  return (
    <I18nextProvider i18n={createI18n(language)}>
      <View style={styles.sheet}>
        {THEORY_PAGES.filter(page => idPattern.test(page.imageKey)).map(
          ({imageKey, title}) => (
            <View key={imageKey}>
              <AppText variant="caption">
                {imageKey}: {title[language]}
              </AppText>
              <TheoryPicture imageKey={imageKey} width={width} />
            </View>
          ),
        )}
      </View>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: SPACING.sm,
  },
});

AppRegistry.registerComponent('TheorySheet', () => TheorySheet);
AppRegistry.runApplication('TheorySheet', {
  rootTag: document.getElementById('root'),
});
