import { pathOf, pick, type CollectionName, type Records } from '@vanclerk/core';
import isEqual from 'fast-deep-equal';
import { v4 as newId } from 'uuid';
import type { PickedFile } from '../device/storage';
import type { Effect, Write } from './entry';

type Body = Record<string, unknown>;

/** A new record, less what every record gets by itself. */
export type Preview<Name extends CollectionName> = Omit<
  Records[Name],
  'id' | 'createdBy' | 'createdAt'
> & {
  createdBy?: string;
};

interface Extras {
  /** What the server will also do to other records. */
  also?: Effect[];
}

interface ChangeExtras<Name extends CollectionName> extends Extras {
  /** What the server will work out for this record. */
  preview?: Partial<Records[Name]>;
}

const NAMING_FIELDS = ['vendor', 'title', 'name', 'number', 'description', 'address', 'text'];

const titleOf = (record: object) =>
  String(NAMING_FIELDS.map(name => (record as Body)[name]).find(Boolean) ?? '');

/** The ways to change a record. Each works offline, and resolves with the record's id once saved. */
export function createWrites(save: (write: Write) => Promise<string>, memberId: string) {
  const queue = (
    request: Omit<Write, 'effects' | 'title'>,
    effect: object,
    record: object,
    also: Effect[] = [],
  ) => save({ ...request, effects: [effect as Effect, ...also], title: titleOf(record) });

  return {
    create<Name extends CollectionName>(
      collection: Name,
      { id = newId(), ...input }: Body & { id?: string },
      { preview, also, files }: Extras & { preview: Preview<Name>; files?: PickedFile[] },
    ) {
      const values = { createdBy: memberId, createdAt: new Date().toISOString(), ...preview, id };
      const request = {
        method: 'POST',
        path: pathOf(collection),
        body: { ...input, id },
        files,
      } as const;
      return queue(request, { collection, id, kind: 'create', values }, values, also);
    },

    /**
     * Sends only what differs. With `ifUnchanged`, someone else's change to those fields, or to the
     * ones that it names, is a conflict.
     */
    async update<Name extends CollectionName>(
      collection: Name,
      record: Records[Name],
      wanted: Partial<Records[Name]>,
      {
        preview,
        also,
        ifUnchanged,
      }: ChangeExtras<Name> & { ifUnchanged?: boolean | readonly string[] } = {},
    ) {
      const { id } = record;
      const names = Object.entries(wanted).flatMap(([name, value]) =>
        value === undefined || isEqual(value, (record as Body)[name]) ? [] : [name],
      );
      if (names.length === 0) {
        return id;
      }
      const changes = pick(wanted as Body, names);
      const guarded = ifUnchanged === true ? names : ifUnchanged;
      const body = guarded ? { ...changes, shown: pick(record as Body, guarded) } : changes;
      const effect = { collection, id, kind: 'update', values: { ...changes, ...preview } };
      return queue(
        { method: 'PATCH', path: `${pathOf(collection)}/${id}`, body },
        effect,
        record,
        also,
      );
    },

    /** `POST /collection/:id/name`. */
    act<Name extends CollectionName>(
      collection: Name,
      record: Records[Name],
      name: string,
      { body = {}, preview = {}, also }: ChangeExtras<Name> & { body?: Body } = {},
    ) {
      const { id } = record;
      const path = `${pathOf(collection)}/${id}/${name}`;
      return queue(
        { method: 'POST', path, body },
        { collection, id, kind: 'update', values: preview },
        record,
        also,
      );
    },

    remove<Name extends CollectionName>(
      collection: Name,
      record: Records[Name],
      { also }: Extras = {},
    ) {
      const { id } = record;
      const path = `${pathOf(collection)}/${id}`;
      return queue({ method: 'DELETE', path }, { collection, id, kind: 'delete' }, record, also);
    },
  };
}

export type Writes = ReturnType<typeof createWrites>;
