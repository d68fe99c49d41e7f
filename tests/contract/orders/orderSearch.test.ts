import { listOrders } from '../../../src/features/orders/orders.service';
import { setUpContractStore } from '../support/ContractStore';
import { createUniqueWord, CUSTOMER, setUpOrderFixtures } from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

async function searchIds(search: string, status?: string) {
  const { items } = await listOrders(store.client, { search, status });
  return items.map(order => order.id);
}

function createOrderFor(customer: Partial<typeof CUSTOMER>, status = 'pending') {
  return fixtures.createOrder({ status, customer: { ...CUSTOMER, ...customer } });
}

describe('by number', () => {
  test.each(['%d', '#%d', '  # %d ', '\u200e#%d\u00a0'])('finds the order for "%s"', async text => {
    const id = await createOrderFor({});

    expect(await searchIds(text.replace('%d', String(id)))).toEqual([id]);
  });

  test.each(['FF-0057', '#FF-0057', ' ff-0057 '])('finds FF-0057 for "%s"', async text => {
    const [id] = await fixtures.createOrders([{ number: 'FF-0057' }, { number: 'FF-0058' }]);

    expect(await searchIds(text)).toEqual([id]);
  });

  test('finds a renumbered order by its id', async () => {
    const id = await fixtures.createOrder({ number: 'FF-0057' });

    expect(await searchIds(String(id))).toEqual([id]);
  });

  test("does not take the digits of a number for another order's id", async () => {
    const id = await fixtures.createOrder({ number: 'FF-0057' });

    expect(await searchIds(`GG-${id}`)).toEqual([]);
  });

  test('prefers the order with that number to a customer whose email contains it', async () => {
    const id = await createOrderFor({});
    await createOrderFor({ email: `mara${id}@example.com` });

    expect(await searchIds(String(id))).toEqual([id]);
  });

  test('finds nothing for a number beyond the integer range', async () => {
    expect(await searchIds('9'.repeat(40))).toEqual([]);
  });
});

describe('by customer', () => {
  test.each([
    ['the last name', (name: string) => name],
    ['part of the last name', (name: string) => name.slice(3, 20)],
    ['the full name', (name: string) => `Zoë ${name}`],
    ['the names reversed, with a comma', (name: string) => `${name}, Zoë`],
    ['extra spaces', (name: string) => `  Zoë \u00a0  ${name} `],
    ['upper case', (name: string) => `ZOË ${name.toUpperCase()}`],
    ['no accents', (name: string) => `zoe ${name}`],
  ])('finds the order for %s', async (_description, createSearch) => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ firstName: 'Zoë', lastName });

    expect(await searchIds(createSearch(lastName))).toEqual([id]);
  });

  test('requires every term', async () => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ firstName: 'Ines', lastName });
    await createOrderFor({ firstName: 'Otto', lastName });

    expect(await searchIds(`Ines ${lastName}`)).toEqual([id]);
  });

  test('finds an email that has digits and a plus sign, in either case', async () => {
    const email = `${createUniqueWord()}+shop87@example.com`;
    const id = await createOrderFor({ email });

    expect(await searchIds(email.toUpperCase())).toEqual([id]);
  });

  test.each([
    ['the part before the @', (word: string) => `mq.${word}`],
    ['the domain', (word: string) => `@${word}.example`],
    ['a word of the domain', (word: string) => `${word}.exa`],
    ['a pasted sender', (word: string) => `M. Quill <mq.${word}@${word}.example>`],
  ])('finds an email by %s', async (_description, createSearch) => {
    const word = createUniqueWord();
    const id = await createOrderFor({ email: `mq.${word}@${word}.example` });

    expect(await searchIds(createSearch(word))).toEqual([id]);
  });

  test('prefers an email that starts with the text to one that only contains it', async () => {
    const email = `ann@${createUniqueWord()}.example`;
    const id = await createOrderFor({ email });
    await createOrderFor({ email: `jo${email}` });

    expect(await searchIds(email)).toEqual([id]);
  });

  test('prefers a name to an email that contains the text', async () => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ lastName });
    await createOrderFor({ email: `mara@${lastName}.example` });

    expect(await searchIds(lastName)).toEqual([id]);
  });

  test.each([
    ["O'Neil", "O'Neil"],
    ["O'Neil", 'O’Neil'],
    ['O’Neil', "O'Neil"],
    ['Salt & Pepper', 'salt & pepper'],
    ['山田', '山田'],
  ])('finds the name %s for %s', async (firstName, text) => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ firstName, lastName });

    expect(await searchIds(`${text} ${lastName}`)).toEqual([id]);
  });

  test.each(['%', '_'])('treats %s as text', async character => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ lastName: `${lastName}${character}z` });
    await createOrderFor({ lastName: `${lastName}yz` });

    expect(await searchIds(`${lastName}${character}z`)).toEqual([id]);
  });

  test.each(['\\', '"', '🧸', '%s'])('finds nothing for an absent %s', async text => {
    const lastName = createUniqueWord();
    await createOrderFor({ lastName });

    expect(await searchIds(`${lastName} ${text}`)).toEqual([]);
  });

  test('combines with the status filter', async () => {
    const lastName = createUniqueWord();
    const id = await createOrderFor({ lastName }, 'on-hold');
    await createOrderFor({ lastName }, 'pending');

    expect(await searchIds(lastName, 'on-hold')).toEqual([id]);
  });
});

test.each(['   ', '#'])('does not filter by "%s"', async text => {
  await createOrderFor({});

  expect(await searchIds(text)).toEqual(await searchIds(''));
});

test('refuses 201 characters and names the limit', async () => {
  await expect(searchIds('a'.repeat(201))).rejects.toMatchObject({
    kind: 'payloadTooLarge',
    details: { serverMessage: expect.stringContaining('200 characters') },
  });
});
