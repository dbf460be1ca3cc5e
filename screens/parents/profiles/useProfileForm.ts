import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findUnusedAvatar,
  getEarliestBirthYear,
  getNameError,
  MAX_NAME_LENGTH,
  normalizeName,
  parseBirthYear,
  type Profile,
  type ProfileDetails,
} from '../../../domain/profile';
import {useServices} from '../../../services/ServicesContext';

/** Holds the fields as typed. Errors appear after the first attempt to save, and then follow the typing. */
export function useProfileForm(
  profile: Profile | undefined,
  siblings: readonly Profile[],
) {
  const {t} = useTranslation();
  const currentYear = useServices().clock.getDate().getFullYear();
  const [initialFields] = useState(() => ({
    name: profile?.name ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    avatarCharacter: profile?.avatarCharacter ?? findUnusedAvatar(siblings),
  }));
  const [fields, setFields] = useState(initialFields);
  const [showsErrors, setShowsErrors] = useState(false);

  const nameError = getNameError(fields.name);
  const birthYear = parseBirthYear(fields.birthYear, currentYear);

  return {
    fields,
    isDirty: JSON.stringify(fields) !== JSON.stringify(initialFields),
    nameMessage:
      showsErrors && nameError
        ? t(`profiles.nameErrors.${nameError}`, {maxLength: MAX_NAME_LENGTH})
        : null,
    birthYearMessage:
      showsErrors && birthYear === 'invalid'
        ? t('profiles.birthYearError', {
            earliestYear: getEarliestBirthYear(currentYear),
            currentYear,
          })
        : null,
    updateFields: (changes: Partial<typeof fields>) =>
      setFields(previous => ({...previous, ...changes})),
    /** Returns the details, or null after showing what is wrong with them. */
    validateFields(): ProfileDetails | null {
      setShowsErrors(true);
      if (nameError || birthYear === 'invalid') {
        return null;
      }
      return {
        name: normalizeName(fields.name),
        avatarCharacter: fields.avatarCharacter,
        birthYear,
      };
    },
  };
}
