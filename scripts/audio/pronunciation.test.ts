import {respellText} from './pronunciation';

it.each([
  [
    'Play Do, Re, Mi, Fa, Sol, La and Si.',
    'Play Doh, Ray, Mee, Fah, Sohl, Lah and See.',
  ],
  [
    'Do the Bear says hello. Do you hear him?',
    'Doh the Bear says hello. Do you hear him?',
  ],
  ['Do is next to Re. Do it again!', 'Doh is next to Ray. Do it again!'],
  ['A key named A. A is next to B.', 'A key named Ay. Ay is next to Bee.'],
  ['Find Do’s key and Mi’s key.', 'Find Doze key and Meez key.'],
  ['Ready? Sing along, Dolly.', 'Ready? Sing along, Dolly.'],
  ['Inh La Oi and Für Elise', 'ing lah oy and fur eleeze'],
  ['Bắc kim thang', 'bahk kim tahng'],
])('respells "%s" in English', (text, expectedText) => {
  expect(respellText(text, 'en')).toBe(expectedText);
});

it('respells whole foreign words in Vietnamese', () => {
  expect(respellText('Đô, Fa, Sol cùng Solfari', 'vi')).toBe(
    'Đô, pha, son cùng son pha ri',
  );
});
