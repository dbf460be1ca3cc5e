import type {LocalizedText} from '../../domain/language';

interface LegalClause {
  readonly heading: LocalizedText;
  /** A plain string is the same in every language: a copyright line or a licence. */
  readonly paragraphs: readonly (LocalizedText | string)[];
}

export interface LegalDocument {
  readonly summary: LocalizedText;
  readonly clauses: readonly LegalClause[];
}
