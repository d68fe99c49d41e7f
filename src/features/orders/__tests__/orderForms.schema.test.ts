import { noteFormSchema, trackingFormSchema } from '../orderForms.schema';

function parseUrl(url: string) {
  return trackingFormSchema.safeParse({ carrier: '', number: '', url });
}

test.each([
  ['', null],
  [' https://carrier.example/t?n=1 \n', 'https://carrier.example/t?n=1'],
  ['HTTP://carrier.example', 'HTTP://carrier.example'],
  ['www.carrier.example/t?n=1:2', 'https://www.carrier.example/t?n=1:2'],
])('reads the tracking link %j as %j', (url, expectedUrl) => {
  expect(parseUrl(url).data?.url).toBe(expectedUrl);
});

test.each(['javascript:alert(1)', 'ftp://carrier.example', 'see the label', '9400111', 'https://'])(
  'refuses the tracking link %j',
  url => {
    expect(parseUrl(url).success).toBe(false);
  },
);

test('refuses a tracking number of 101 characters', () => {
  const result = trackingFormSchema.safeParse({ carrier: '', number: '1'.repeat(101), url: '' });

  expect(result.error?.issues[0]?.message).toBe('Use up to 100 characters');
});

test('counts an emoji in a note as one character', () => {
  const result = noteFormSchema.safeParse({ body: '🧸'.repeat(5000), isCustomerNote: false });

  expect(result.success).toBe(true);
});
