import { givenName } from '../../src/utils/names';
import { contactText } from '../../src/utils/text';

test.each([
  ['Minjun Kim', 'Minjun'],
  ['김민준', '민준'],
  ['남궁민', '민'],
  ['황보라', '보라'],
  ['황보하늘', '하늘'],
])('%s is called %s', (name, given) => {
  expect(givenName(name)).toBe(given);
});

test.each([
  ['+821012345678', '010-1234-5678'],
  ['+14155550100', '+14155550100'],
  ['hana@example.com', 'hana@example.com'],
])('%s reads %s', (stored, shown) => {
  expect(contactText(stored)).toBe(shown);
});
