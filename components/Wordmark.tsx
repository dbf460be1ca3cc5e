import {CHARACTER_KEYS} from '../domain/characters';
import {PALETTES} from '../config/theme';
import {AppText} from './AppText';
import {Pill} from './Pill';

const APP_NAME = 'Solfari';

/** The app's name, one letter in each note's colour. */
export function Wordmark() {
  return (
    <Pill>
      <AppText variant="title" aria-label={APP_NAME}>
        {CHARACTER_KEYS.map((characterKey, index) => (
          <AppText
            key={characterKey}
            variant="title"
            color={PALETTES[characterKey].strong}>
            {APP_NAME[index]}
          </AppText>
        ))}
      </AppText>
    </Pill>
  );
}
