/* eslint-disable no-bitwise -- hashing */
import {ensure} from '../shared/collections';
import type {Pacer} from '../shared/pace';

const MAX_ROWS = 48;
/** Far below Android's 2 MB limit on one value. */
const MAX_CHARS = 200_000;
const HASH_BITS = 32;

export const EMPTY_BUCKET = '[]';

/** FNV-1a. Part of the stored format: changing it would strand every row. */
export function hashOf(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return hash;
}

const bitAt = (hash: number, depth: number) => (hash >>> (HASH_BITS - 1 - depth)) & 1;

/** Undefined for a bucket that has to be split. */
function textIfItFits(path: string, bucket: unknown[]): string | undefined {
  if (bucket.length <= 1 || path.length === HASH_BITS) return JSON.stringify(bucket);
  if (bucket.length > MAX_ROWS) return undefined;
  const text = JSON.stringify(bucket);
  return text.length <= MAX_CHARS ? text : undefined;
}

export interface BucketPlan {
  /** Bucket path to stored text. */
  writes: Map<string, string>;
  /** Brings memory in line, once the writes are on disk. */
  apply(): void;
}

/**
 * A table's rows, and their layout on disk. A bucket's path is the leading bits of its rows'
 * hashes, and a full bucket splits in two, so a write costs the same in a table of any size.
 */
export class BucketTable<Row> {
  readonly rows = new Map<string, Row>();
  readonly hiddenRows = new Map<string, Row>();
  private readonly buckets = new Map<string, Row[]>();
  private readonly splitPaths = new Set<string>();

  constructor(
    private readonly idField: string,
    private readonly rules: {
      isHidden?(row: Row): boolean;
      isKeptElsewhere?(row: Row): boolean;
    } = {},
  ) {}

  idOf(row: Row): string {
    return (row as Record<string, string>)[this.idField] as string;
  }

  /** Takes one stored bucket. Returns false, and takes nothing, if its text is damaged. */
  load(path: string, text: string): boolean {
    this.markAncestors(path);
    let bucket: Row[];
    try {
      bucket = JSON.parse(text);
      if (!bucket.every(row => typeof this.idOf(row) === 'string')) return false;
    } catch {
      return false;
    }
    for (const row of bucket) this.mapFor(row).set(this.idOf(row), row);
    this.buckets.set(path, bucket);
    return true;
  }

  /** Works out the writes for some changes, where `undefined` removes a row. */
  async plan(changes: ReadonlyMap<string, Row | undefined>, pacer: Pacer): Promise<BucketPlan> {
    const hashes = new Map<Row, number>();
    const touched = new Map<string, Row[]>();
    await pacer.map([...changes], ([id, row]) => {
      if (!this.isForDisk(row) && !this.isForDisk(this.rows.get(id) ?? this.hiddenRows.get(id)))
        return;
      const hash = hashOf(id);
      const path = this.pathOf(hash);
      const bucket = ensure(touched, path, () =>
        (this.buckets.get(path) ?? []).filter(old => !changes.has(this.idOf(old))),
      );
      if (!this.isForDisk(row)) return;
      bucket.push(row);
      hashes.set(row, hash);
    });

    const writes = new Map<string, string>();
    const leaves = new Map<string, Row[]>();
    const unplaced = [...touched];
    for (const [path, bucket] of unplaced) {
      await pacer.rest();
      const text = textIfItFits(path, bucket);
      if (text) {
        writes.set(path, text);
        leaves.set(path, bucket);
        continue;
      }
      // Only a bucket that is already on disk needs its old rows written over.
      if (this.buckets.has(path)) writes.set(path, EMPTY_BUCKET);
      const [low, high]: [Row[], Row[]] = [[], []];
      for (const row of bucket) {
        const hash = hashes.get(row) ?? hashOf(this.idOf(row));
        (bitAt(hash, path.length) ? high : low).push(row);
      }
      unplaced.push([`${path}0`, low], [`${path}1`, high]);
    }

    const apply = () => {
      for (const path of touched.keys()) this.buckets.delete(path);
      for (const [path, bucket] of leaves) {
        this.buckets.set(path, bucket);
        this.markAncestors(path);
      }
      for (const [id, row] of changes) {
        const map = row && this.mapFor(row);
        if (row) map?.set(id, row);
        if (map !== this.rows) this.rows.delete(id);
        if (map !== this.hiddenRows) this.hiddenRows.delete(id);
      }
    };
    return {writes, apply};
  }

  private isForDisk(row: Row | undefined): row is Row {
    return row !== undefined && !this.rules.isKeptElsewhere?.(row);
  }

  private mapFor(row: Row) {
    return this.rules.isHidden?.(row) ? this.hiddenRows : this.rows;
  }

  private markAncestors(path: string) {
    for (let depth = path.length - 1; depth >= 0; depth--) {
      const ancestor = path.slice(0, depth);
      if (this.splitPaths.has(ancestor)) return;
      this.splitPaths.add(ancestor);
    }
  }

  private pathOf(hash: number): string {
    let path = '';
    while (this.splitPaths.has(path)) path += bitAt(hash, path.length);
    return path;
  }
}
