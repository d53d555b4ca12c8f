import type {CardSet, IdChange, Ruling} from './cardSource';

export interface RawList<T> {
  object: 'list' | 'catalog';
  data: T[];
  has_more?: boolean;
  warnings?: string[];
}

export interface RawSet {
  code: string;
  name: string;
  card_count: number;
  released_at?: string;
  digital: boolean;
  arena_code?: string;
  mtgo_code?: string;
}

export interface RawMigration {
  migration_strategy: 'merge' | 'delete';
  old_scryfall_id: string;
  new_scryfall_id?: string | null;
}

export interface RawRuling {
  source: Ruling['source'];
  published_at: string;
  comment: string;
}

export const rulingOf = (raw: RawRuling): Ruling => ({
  text: raw.comment,
  day: raw.published_at,
  source: raw.source,
});

export const setOf = (raw: RawSet): CardSet => ({
  code: raw.code,
  name: raw.name,
  cardCount: raw.card_count,
  releasedAt: raw.released_at ?? '',
  digital: raw.digital,
  arenaCode: raw.arena_code,
  mtgoCode: raw.mtgo_code,
});

export const idChangeOf = (raw: RawMigration): IdChange => ({
  oldId: raw.old_scryfall_id,
  newId: raw.new_scryfall_id ?? undefined,
});
