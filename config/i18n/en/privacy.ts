export const privacy = {
  title: 'Privacy and credits',
  sections: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    credits: 'Credits',
  },
  openOnline: 'Read on the web',
  openFailed: 'The page could not be opened. Its address is {{url}}',
};
