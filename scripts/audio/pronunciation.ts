import type {Language} from '../../domain/language';

type Spellings = Readonly<Record<string, string>>;

const ENGLISH_NOTE_NAMES: Spellings = {
  Do: 'doh',
  Re: 'ray',
  Mi: 'mee',
  Fa: 'fah',
  Sol: 'sohl',
  La: 'lah',
  Si: 'see',
  A: 'ay',
  B: 'bee',
  C: 'see',
  D: 'dee',
  E: 'ee',
  F: 'eff',
  G: 'jee',
};

/** Matched after diacritics are removed, ignoring case. */
const ENGLISH_PHRASES: Spellings = {
  'Inh La Oi': 'ing lah oy',
  'Bac Kim Thang': 'bahk kim tahng',
  'Xoe Hoa': 'sweh hwah',
  'Ly Cay Xanh': 'lee kay sahn',
  'Ly Cay Bong': 'lee kay bong',
  'Co La': 'kaw lah',
  'Beo Dat May Troi': 'bell zaht may choy',
  'Trong Com': 'chong kerm',
  'Fur Elise': 'fur eleeze',
  Sakura: 'sah koo rah',
  Stargazer: 'star gayzer',
  MIDI: 'middy',
  "Do's": 'Doze',
};

/** espeak-ng switches to English for these words, or spells them out. */
const VIETNAMESE_PHRASES: Spellings = {
  Fa: 'pha',
  Sol: 'son',
  Solfari: 'son pha ri',
  piano: 'pi a nô',
  Minuet: 'mi nu ét',
  Elise: 'ê li dơ',
  Beethoven: 'bét tô ven',
  MIDI: 'mi đi',
};

const NOTE_NAME = new RegExp(
  `\\b(${Object.keys(ENGLISH_NOTE_NAMES).join('|')})('s)?\\b`,
  'g',
);
const SENTENCE_BOUNDARY = /(^|[.!?])["\s]*$/;
/** At a sentence's start, "Do" before one of these words is the verb. */
const VERB_CONTINUATION =
  /^ (you|your|not|it|we|they|this|that|these|those|a|an|as|what|one|both|the(?! Bear))\b/;
/** At a sentence's start, "A" before one of these is the note. */
const NOTE_A_CONTINUATION = /^([,.!?]| (is|and|has|lives|sits)\b)/;

function replacePhrases(text: string, spellings: Spellings): string {
  return Object.entries(spellings).reduce(
    (result, [phrase, spelling]) =>
      result.replace(
        new RegExp(`(?<!\\p{L})${phrase}(?!\\p{L})`, 'giu'),
        spelling,
      ),
    text,
  );
}

function isOrdinaryWord(
  word: string,
  precedingText: string,
  followingText: string,
): boolean {
  if (!SENTENCE_BOUNDARY.test(precedingText)) {
    return false;
  }
  return word === 'A'
    ? !NOTE_A_CONTINUATION.test(followingText)
    : word === 'Do' && VERB_CONTINUATION.test(followingText);
}

function respellEnglish(text: string): string {
  // Festival reads ASCII only.
  const asciiText = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s*[–—]\s*/g, ', ')
    .replace(/…/g, '.');
  const phrasedText = replacePhrases(asciiText, ENGLISH_PHRASES);
  return phrasedText.replace(
    NOTE_NAME,
    (word, name: string, possessive: string | undefined, index: number) => {
      if (
        isOrdinaryWord(
          word,
          phrasedText.slice(0, index),
          phrasedText.slice(index + word.length),
        )
      ) {
        return word;
      }
      const spelling = ENGLISH_NOTE_NAMES[name] ?? name;
      // Festival splits a sentence only before a capital, and reads "doh's" as two syllables.
      return (
        spelling.charAt(0).toUpperCase() +
        spelling.slice(1) +
        (possessive ? 'z' : '')
      );
    },
  );
}

/** Returns `text` spelled for the synthesiser: "Play Do" gives "Play Doh". */
export function respellText(text: string, language: Language): string {
  return language === 'en'
    ? respellEnglish(text)
    : replacePhrases(text.normalize('NFC'), VIETNAMESE_PHRASES);
}
