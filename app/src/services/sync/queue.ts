import { v4 as newId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { attempt } from './attempt';
import { QUEUE_FORMAT, type Entry, type Write } from './entry';
import type { MemberStorage } from './memberStorage';

/** The write is not saved: the device would not store it. */
export class StorageFailure extends Error {}

/** What can't be read, or was written by a later version, stays on the device untouched. */
function parseEntry(text: string): Entry | undefined {
  const entry = attempt<Entry>(() => JSON.parse(text));
  return entry?.format === QUEUE_FORMAT ? entry : undefined;
}

/** A member's unsent writes, each stored under a key of its own and shared by all open copies. */
export class Queue {
  /** Oldest first. */
  readonly state = createStore<{ entries: readonly Entry[] }>(() => ({ entries: [] }));
  private readonly storage: MemberStorage;
  /** With its stored text, so that an entry that hasn't changed keeps its identity. */
  private held = new Map<string, { text: string; entry: Entry }>();

  constructor(storage: MemberStorage) {
    this.storage = storage;
  }

  get entries(): readonly Entry[] {
    return this.state.getState().entries;
  }

  load(): Promise<void> {
    return this.storage.instances.exclusively('queue', () => this.read());
  }

  /** Resolves once the write and its files would survive the app being killed. */
  async add({ files: picked = [], ...write }: Write): Promise<Entry> {
    const id = newId();
    const files = picked.map((file, index) => ({ file, key: `${id}-${index}` }));
    try {
      for (const { key, file } of files) {
        await this.storage.unsentFiles.keep(key, file);
      }
      const [entry] = await this.revise(entries => [
        {
          ...write,
          format: QUEUE_FORMAT,
          id,
          position: (entries.at(-1)?.position ?? 0) + 1,
          savedAt: new Date().toISOString(),
          files: files.map(({ key, file }) => ({ key, name: file.name, mime: file.mime })),
          state: 'waiting',
          refusal: null,
          failures: 0,
          dueAt: 0,
        },
      ]);
      return entry as Entry;
    } catch (error) {
      await this.removeFiles(files);
      throw new StorageFailure(String(error));
    }
  }

  /** Stores the entries that `changes` returns, all or none, given the queue as it is now. */
  revise(changes: (entries: readonly Entry[]) => Entry[]): Promise<Entry[]> {
    return this.storage.instances.exclusively('queue', async () => {
      await this.read();
      const changed = changes(this.entries).map(entry => ({ entry, text: JSON.stringify(entry) }));
      await this.storage.queue.setMany(
        Object.fromEntries(changed.map(({ entry, text }) => [entry.id, text])),
      );
      changed.forEach(stored => this.held.set(stored.entry.id, stored));
      this.publish();
      this.storage.instances.announce('queue');
      return changed.map(({ entry }) => entry);
    });
  }

  /** Does nothing if the entry has been dropped meanwhile. */
  async update(id: string, change: (entry: Entry) => Entry): Promise<void> {
    await this.revise(entries => entries.filter(entry => entry.id === id).map(change));
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    await this.storage.instances.exclusively('queue', async () => {
      await this.storage.queue.removeMany(entries.map(({ id }) => id));
      await this.read();
    });
    this.storage.instances.announce('queue');
    await this.removeFiles(entries.flatMap(({ files }) => files));
  }

  private removeFiles(files: { key: string }[]) {
    return Promise.allSettled(files.map(({ key }) => this.storage.unsentFiles.remove(key)));
  }

  private async read(): Promise<void> {
    const stored = await this.storage.queue.getMany(await this.storage.queue.getAllKeys());
    const before = this.held;
    this.held = new Map();
    for (const [id, text] of Object.entries(stored)) {
      const known = before.get(id);
      const entry = known?.text === text ? known.entry : parseEntry(text ?? '');
      if (entry && text) {
        this.held.set(id, { text, entry });
      }
    }
    this.publish();
  }

  private publish(): void {
    const entries = [...this.held.values()].map(({ entry }) => entry);
    this.state.setState({ entries: entries.sort((a, b) => a.position - b.position) });
  }
}
