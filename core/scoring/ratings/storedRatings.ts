import {chunk} from 'es-toolkit/array';
import {ensure} from '../../shared/collections';
import {defineSlot} from '../../store/tables';
import type {StoreReader, Transaction} from '../../store/transaction';
import {type ComboRow, indexRatings, type RatingRows, type Ratings, type SaltRow} from './ratings';

/** Keeps each stored value far below Android's 2 MB limit. */
const SALT_ROWS_PER_PAGE = 4_000;
const COMBO_ROWS_PER_PAGE = 500;

export const ratingsHeaderSlot = defineSlot('ratings', {version: '', saltPages: 0, comboPages: 0});

const pageSlot = <Row>(kind: string, page: number) =>
  defineSlot<Row[]>(`ratings/${kind}/${page}`, []);

const readPages = <Row>(reader: StoreReader, kind: string, count: number) =>
  Array.from({length: count}, (_, page) => reader.read(pageSlot<Row>(kind, page))).flat();

function replacePages<Row>(tx: Transaction, kind: string, oldCount: number, pages: Row[][]) {
  for (let page = pages.length; page < oldCount; page++)
    tx.remove('slots', pageSlot(kind, page).id);
  pages.forEach((rows, page) => tx.write(pageSlot<Row>(kind, page), rows));
  return pages.length;
}

export function keepRatings(tx: Transaction, {version, salt, combos}: RatingRows) {
  const old = tx.read(ratingsHeaderSlot);
  tx.write(ratingsHeaderSlot, {
    version,
    saltPages: replacePages(tx, 'salt', old.saltPages, chunk(salt, SALT_ROWS_PER_PAGE)),
    comboPages: replacePages(tx, 'combos', old.comboPages, chunk(combos, COMBO_ROWS_PER_PAGE)),
  });
}

const indexes = new WeakMap<object, Ratings>();

/** The operator's ratings on this device: the same object until new ones arrive. */
export function ratingsOf(reader: StoreReader): Ratings {
  const header = reader.read(ratingsHeaderSlot);
  return ensure(indexes, header, () =>
    indexRatings({
      salt: readPages<SaltRow>(reader, 'salt', header.saltPages),
      combos: readPages<ComboRow>(reader, 'combos', header.comboPages),
    }),
  );
}
