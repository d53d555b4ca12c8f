import {createNanoEvents} from 'nanoevents';
import {Refusal} from '../shared/refusal';
import {CatalogueReader} from './catalogueReader';
import type {Database} from './database';
import {
  type CatalogueSource,
  DROP_STAGING,
  type Edition,
  installCatalogue,
  readNotes,
  savingNotes,
} from './install';
import {PICTURE_HOST} from './rows';
import {CATALOGUE_FORMAT} from './tables';

export interface CatalogueStatus {
  /** False until the database has been read. */
  isOpen: boolean;
  installed?: Edition & {bytes: number};
  /** Of the download that is under way. */
  progress?: {doneBytes: number; totalBytes: number};
  /** Why the last download failed, or why there has to be another. */
  problem?: 'unreachable' | 'diskFull' | 'damaged' | 'storage' | 'format';
  isDeclined?: boolean;
}

/** SQLite's messages, which every platform passes on. */
const DAMAGE = /malformed|corrupt|not a database|no such (table|column)/i;
const DISK_FULL = /disk is full|SQLITE_FULL|quota/i;

/** A failure of the database, as against one of the network or of a search. */
class StorageError extends Error {}

/** Tells the database's failures apart from all others. */
function watched(database: Database): Database {
  const fail = (error: Error) => Promise.reject(new StorageError(error.message));
  return {
    text: (...statement) => database.text(...statement).catch(fail),
    transact: statements => database.transact(statements).catch(fail),
    erase: () => database.erase().catch(fail),
  };
}

function problemOf(error: unknown): CatalogueStatus['problem'] {
  if (error instanceof Refusal && error.code === 'catalogueFormat') return 'format';
  if (!(error instanceof StorageError)) return 'unreachable';
  return DAMAGE.test(error.message)
    ? 'damaged'
    : DISK_FULL.test(error.message)
      ? 'diskFull'
      : 'storage';
}

/** This device's catalogue: whether it is there, keeping it current, and mending it. */
export class DeviceCatalogue {
  private current: CatalogueStatus = {isOpen: false};
  private reader?: CatalogueReader;
  private opening?: Promise<void>;
  private updating?: {done: Promise<void>; controller: AbortController};
  private readonly database: Database;
  private readonly events = createNanoEvents<{change(): void}>();

  constructor(
    database: Database,
    private readonly source: CatalogueSource,
    private readonly pictureHost = PICTURE_HOST,
  ) {
    this.database = watched(database);
  }

  /** The same object until it changes. */
  readonly status = () => this.current;

  readonly subscribe = (listener: () => void) => this.events.on('change', listener);

  /** Never fails: a catalogue that cannot be read counts as absent. */
  open(): Promise<void> {
    return (this.opening ??= this.load().catch(error => this.recover(error)));
  }

  /** The answer of `ask`, or undefined if there is no usable catalogue. */
  async read<T>(ask: (reader: CatalogueReader) => Promise<T>): Promise<T | undefined> {
    await this.open();
    const {reader} = this;
    try {
      return reader && (await ask(reader));
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      if (reader === this.reader && problemOf(error) === 'damaged') {
        await this.stopUpdating();
        await this.recover(error);
      }
      return undefined;
    }
  }

  /** Downloads the catalogue or the day's changes, unless declined. Callers share one download. */
  update(): Promise<void> {
    if (!this.updating) {
      const controller = new AbortController();
      const done = this.install(controller.signal).finally(() => (this.updating = undefined));
      this.updating = {controller, done};
    }
    return this.updating.done;
  }

  async stopUpdating() {
    this.updating?.controller.abort();
    await this.updating?.done.catch(() => {});
  }

  /** Deletes the catalogue, and downloads no other until `accept`. */
  async decline() {
    this.reader = undefined;
    this.show({isOpen: true, isDeclined: true});
    await this.stopUpdating();
    await this.database.erase();
    await this.database.transact(savingNotes({isDeclined: true}));
    await this.load();
  }

  async accept() {
    if (!this.current.isDeclined) return;
    await this.database.transact(savingNotes({}));
    this.show({isOpen: true});
  }

  private async install(signal: AbortSignal) {
    await this.open();
    if (this.current.isDeclined) return;
    try {
      await installCatalogue(this.database, this.source, {
        signal,
        onProgress: progress => this.show({...this.current, progress}),
      });
      await this.load();
    } catch (error) {
      if (signal.aborted) this.show({...this.current, progress: undefined});
      else await this.recover(error);
      throw error;
    }
  }

  private async load() {
    const {installed, isDeclined} = await readNotes(this.database);
    if (installed?.format !== CATALOGUE_FORMAT) {
      this.reader = undefined;
      return this.show({isOpen: true, isDeclined});
    }
    const {fetchedAt} = installed;
    if (this.reader?.origin.fetchedAt !== fetchedAt) {
      this.reader = new CatalogueReader(this.database, {fetchedAt, pictureHost: this.pictureHost});
    }
    const size = "select (page_count * page_size) || '' from pragma_page_count, pragma_page_size";
    this.show({
      isOpen: true,
      installed: {...installed, bytes: Number(await this.database.text(size))},
    });
  }

  /** Throws away what is damaged, and what a full disk left half done. A good edition stays. */
  private async recover(error: unknown) {
    const problem = error instanceof SyntaxError ? 'damaged' : problemOf(error);
    const installed = problem === 'damaged' ? undefined : this.current.installed;
    if (!installed) this.reader = undefined;
    if (problem === 'damaged' || problem === 'diskFull') {
      const clearing = installed
        ? this.database.transact([...DROP_STAGING, ...savingNotes({installed})])
        : this.database.erase();
      await clearing.catch(() => {});
    }
    this.show({isOpen: true, installed, problem});
  }

  private show(status: CatalogueStatus) {
    this.current = status;
    this.events.emit('change');
  }
}
