export const gate = {
  title: 'For grown-ups',
  instruction: 'Answer to continue',
  question: 'What is {{first}} times {{second}}?',
  factors: {'6': 'six', '7': 'seven', '8': 'eight', '9': 'nine'},
  blockedTitle: 'Please wait a moment',
  blocked_one: 'Three answers were wrong. Try again in {{count}} second.',
  blocked_other: 'Three answers were wrong. Try again in {{count}} seconds.',
};
