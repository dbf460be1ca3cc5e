export const inputDevice = {
  title: 'Input device',
  welcome:
    'Welcome! How will your child play? You can change this at any time.',
  later: 'Later',
};
