import { connectFormSchema } from '../connection.schema';

const { baseUrl: addressSchema, connectionKey: keySchema } = connectFormSchema.shape;

test.each([
  [' Shop.Example.com/ ', 'https://shop.example.com'],
  ['HTTPS://shop.example.com', 'https://shop.example.com'],
  ['https:/shop.example.com', 'https://shop.example.com'],
  ['https//shop.example.com', 'https://shop.example.com'],
  ['\u200Bshop.example.com\u00A0\n', 'https://shop.example.com'],
  ['shop.example.com:443', 'https://shop.example.com'],
  ['shop.example.com:8443', 'https://shop.example.com:8443'],
  ['shop.example.com/store/', 'https://shop.example.com/store'],
  ['shop.example.com/?utm_source=mail#top', 'https://shop.example.com'],
  ['https://shop.example.com/wp-admin/admin.php?page=tillside', 'https://shop.example.com'],
  ['https://shop.example.com/store/wp-admin', 'https://shop.example.com/store'],
  ['https://shop.example.com/wp-login.php?redirect_to=x', 'https://shop.example.com'],
  ['https://shop.example.com/wp-json/', 'https://shop.example.com'],
  ['httpshop.example.com', 'https://httpshop.example.com'],
  ['Http://shop.example.com', 'http://shop.example.com'],
])('reads the address %j as %s', (address, expected) => {
  expect(addressSchema.parse(address)).toBe(expected);
});

test.each([
  'not a url',
  'ftp://shop.example.com',
  'owner@example.com',
  'https://',
  'javascript:1a',
])('refuses the address %j with an example', address => {
  expect(addressSchema.safeParse(address).error?.issues[0]?.message).toBe(
    'Enter a web address, such as shop.example.com',
  );
});

test.each([' abc123 ', '\nabc123\r\n', 'abc\n123', '\u200Babc123\uFEFF'])(
  'reads the key %j without the characters around or inside it',
  key => {
    expect(keySchema.parse(key)).toBe('abc123');
  },
);

test('refuses a key that cannot be sent as a header', () => {
  expect(keySchema.safeParse('abc…123').error?.issues[0]?.message).toMatch(/Copy it again/);
});
