import { isConfirmationWord } from './isConfirmationWord';

it.each([
  ['DELETE', 'DELETE', true],
  [' Delete\u00a0', 'DELETE', true],
  ['löschen', 'LÖSCHEN', true],
  ['sterge', 'ȘTERGE', true],
  ['видалити ', 'ВИДАЛИТИ', true],
  ['', 'DELETE', false],
  ['DELET', 'DELETE', false],
  ['do not delete', 'DELETE', false],
  ['DELETE', 'SUPPRIMER', false],
])('compares "%s" with "%s" as %s', (text, word, expected) => {
  expect(isConfirmationWord(text, word)).toBe(expected);
});
