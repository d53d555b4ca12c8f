import assert from 'node:assert/strict';
import {test} from 'node:test';
import {acquisitionsOf, setPurchase} from '@deckbuilder/core/collection/acquisitions';
import {addCopies, splitStack} from '@deckbuilder/core/collection/edits';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {makeCard} from '../../testing/support/makeCard';
import {openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

test('a cost that is changed or cleared reaches the copies that another device moved', async t => {
  const server = await startTestServer();
  t.after(() => server.close());
  const address = await server.app.listen({host: '127.0.0.1', port: 0});
  for (const purchase of [{cost: 90, costCurrency: 'eur'}, {}]) {
    const {token} = await server.signIn();
    const [a, b] = [await openDevice(address, token), await openDevice(address, token)];
    const stackOn = device => new StackIndex(device.store).all()[0];
    const bought = {card: makeCard('Spark'), quantity: 4, cost: 150, costCurrency: 'usd'};
    await a.store.transact(tx => addCopies(tx, [bought]));
    for (const device of [a, b]) await device.client.sync();

    await a.store.transact(tx => setPurchase(tx, acquisitionsOf(stackOn(a))[0], 4, purchase));
    await b.store.transact(tx => splitStack(tx, stackOn(b), 1, 'Box'));
    for (const device of [a, b, a, b]) await device.client.sync();
    for (const {store} of [a, b]) {
      assert.deepEqual(
        store.list('entries').map(entry => [entry.cost, entry.costCurrency]),
        Array(2).fill([purchase.cost, purchase.costCurrency]),
      );
    }
  }
});
