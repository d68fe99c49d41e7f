import { buildEmailUrl, buildPhoneUrl } from '../contactUrls';

test.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['+1 503 555 0142 ext. 12', 'tel:+15035550142'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an email address cannot add a header to the message', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
