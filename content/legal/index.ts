import {CREDITS} from './credits';
import {PRIVACY_POLICY} from './privacyPolicy';
import {TERMS_OF_USE} from './termsOfUse';

export const LEGAL_DOCUMENTS = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
  credits: CREDITS,
};

export type LegalDocumentId = keyof typeof LEGAL_DOCUMENTS;
