import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Character} from '../../../components/art/Character';
import {ChoiceButton} from '../../../components/buttons/ChoiceButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, PALETTES, SPACING} from '../../../config/theme';
import {CHARACTER_KEYS, type CharacterKey} from '../../../domain/characters';
import type {Profile} from '../../../domain/profile';

const PORTRAIT_COLUMN_COUNT = 4;

interface AvatarPickerProps {
  selected: CharacterKey;
  siblings: readonly Profile[];
  onSelect(characterKey: CharacterKey): void;
}

export function AvatarPicker({
  selected,
  siblings,
  onSelect,
}: AvatarPickerProps) {
  const {t} = useTranslation();
  const {contentWidth, isPortrait} = useLayout();
  const columnCount = isPortrait
    ? PORTRAIT_COLUMN_COUNT
    : CHARACTER_KEYS.length;
  const optionWidth = Math.floor(
    (contentWidth + SPACING.sm) / columnCount - SPACING.sm,
  );
  const sameAvatarSibling = siblings.find(
    sibling => sibling.avatarCharacter === selected,
  );
  return (
    <View style={styles.picker}>
      <AppText>{t('profiles.avatar')}</AppText>
      <View role="radiogroup" style={styles.options}>
        {CHARACTER_KEYS.map(characterKey => {
          const isSelected = characterKey === selected;
          return (
            <ChoiceButton
              key={characterKey}
              isSelected={isSelected}
              label={t(`common.characters.${characterKey}`)}
              onPress={() => onSelect(characterKey)}
              palette={PALETTES[characterKey]}
              style={{width: optionWidth}}>
              <Character
                characterKey={characterKey}
                pose={isSelected ? 'wave' : 'idle'}
                size={optionWidth - SPACING.xs}
              />
            </ChoiceButton>
          );
        })}
      </View>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {sameAvatarSibling
          ? t('profiles.avatarTaken', {name: sameAvatarSibling.name})
          : t('profiles.avatarHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.xs},
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
