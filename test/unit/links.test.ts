import { splitAtLinks } from '../../src/utils/links';

test.each([
  [
    'Sign up (https://forms.gle/abc?a=1&b=2).',
    ['https://forms.gle/abc?a=1&b=2'],
  ],
  ['https://forms.gle/abc에서 신청', ['https://forms.gle/abc']],
  [
    '주소는 www.example.com입니다.\nhttp://example.org',
    ['https://www.example.com', 'http://example.org'],
  ],
  [
    'https://example.com/2027학년도.pdf',
    ['https://example.com/2027학년도.pdf'],
  ],
  ['https://example.com/wiki/수학', ['https://example.com/wiki/수학']],
  ['Maths.is hard, a@example.com file:///a seatglow://payment-return', []],
])('%j stays whole, and links to %j', (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.map(part => part.text).join('')).toBe(text);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(links);
});
