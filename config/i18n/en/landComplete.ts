export const landComplete = {
  landTitle: 'You did it!',
  landSubtitle: '{{title}} is complete',
  courseTitle: 'You are a pianist!',
  courseSubtitle: 'All seven lands are complete',
  map: 'Map',
};
