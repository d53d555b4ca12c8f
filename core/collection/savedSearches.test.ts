import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {NO_FILTER} from './filter';
import {shortPlace} from './place';
import {queryOf, saveSearch} from './savedSearches';

test('a search replaces its namesake, and opens after a restart though its filter lacks parts', async () => {
  const disk = new MemoryDisk();
  const store = await openRecords(disk);
  await store.transact(tx => saveSearch(tx, 'elves', {text: 'elf', filter: NO_FILTER}));
  await store.transact(tx => saveSearch(tx, ' Elves ', {text: 't:elf', filter: {foil: 'foil'}}));
  const saved = (await openRecords(disk)).list('searches');
  expect(saved.map(search => [search.name, queryOf(search)])).toEqual([
    ['Elves', {text: 't:elf', filter: {...NO_FILTER, foil: 'foil'}}],
  ]);
});

test('a long place is shortened in the middle, since its end says which slot', () => {
  expect(shortPlace('Box 1', 20)).toBe('Box 1');
  expect(shortPlace('Hall cupboard, top shelf, box 4, row 12', 20)).toBe('Hall…box 4, row 12');
});
