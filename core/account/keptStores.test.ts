import {knownAccounts, withStoreFor} from './keptStores';

const HOME = {url: 'https://cards.example.com', isSample: false};
const accountOf = (id: string) => ({
  id,
  owner: 'local:owner',
  email: null,
  plan: 'free',
  planRenewsAt: null,
});
const stores = withStoreFor([], accountOf('first'), HOME);

test.each([
  ['the same server', HOME, 'first'],
  ['the sample at the same address', {...HOME, isSample: true}, 'second'],
  ['another server', {...HOME, url: 'https://other.example.com'}, 'second'],
])("the owner's new account on %s opens the right store", (_, server, storeId) => {
  expect(withStoreFor(stores, accountOf('second'), server)[0].id).toBe(storeId);
});

test('a store follows its account to a new address, and back to a restored account', () => {
  const moved = {...HOME, url: 'https://new.example.com'};
  const afterLoss = withStoreFor(stores, accountOf('second'), HOME);
  expect(withStoreFor(afterLoss, accountOf('first'), moved)).toMatchObject([
    {id: 'first', accountIds: ['first', 'second'], server: moved},
  ]);
});

test("a server hears nothing of another's accounts", () => {
  expect(knownAccounts(stores, HOME.url)).toHaveLength(1);
  expect(knownAccounts(stores, 'https://other.example.com')).toEqual([]);
});
