import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {openRecords} from '@deckbuilder/core/records/tables';
import {lookUpReading} from '@deckbuilder/core/tray/lookUp';
import {runSlot} from '@deckbuilder/core/tray/scanSettings';
import {Tray} from '@deckbuilder/core/tray/tray';
import {scanOf} from '@deckbuilder/core/tray/trayRow';
import {keepCardsCurrent} from '@deckbuilder/core/upkeep/cardUpkeep';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {makeReading} from '../support/makeReading';
import {MemoryDisk} from '../support/memoryDisk';
import {startStandIn} from './standIn';

test('a scan that was saved unresolved becomes what it would have been online', async context => {
  const service = await startStandIn(SAMPLE_CARDS);
  context.after(() => service.close());
  const gateway = new ScryfallGateway({
    baseUrl: service.url,
    userAgent: 'Test/1',
    cache: new MemoryDisk(),
  });
  const year = Number(sampleRaw('Cinder Volley', 'old').released_at.slice(0, 4));
  const scans = [
    scanOf({...makeReading('Cinder Volley'), year}, runSlot.initial),
    scanOf(makeReading('Meridian Ring'), {...runSlot.initial, setLock: 'old'}),
  ];
  const disk = new MemoryDisk();
  const tray = new Tray(await openRecords(disk), 'collection');
  await tray.add(scans);
  await tray.save(addCopies);

  const restarted = await openRecords(disk);
  await keepCardsCurrent(restarted, gateway);
  for (const {reading, setLock} of scans) {
    const {card} = await lookUpReading(reading, gateway, {setLock});
    const entry = restarted.list('entries').find(({name}) => name === card.name);
    assert.deepEqual([entry.scryfallId, entry.setCode], [card.scryfallId, 'old']);
  }
  assert.deepEqual(restarted.list('tray'), []);
});
