export const picker = {
  title: 'Who is playing?',
  welcome: 'Welcome!',
  add: 'Add',
  addChild: 'Add a child',
};
