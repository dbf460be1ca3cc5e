/**
 * The public addresses of the texts in content/legal, which both store listings need.
 * The app links to a page only once its address is set.
 */
export const LEGAL_URLS: Record<'privacy' | 'terms', string | null> = {
  privacy: null,
  terms: null,
};
