import { Readable } from 'node:stream';
import { extensionOf, signedAmountOf } from '@vanclerk/core';
import type { AttachmentRow } from '../attachments/model';
import { fileKey } from '../attachments/storage';
import type { ExpenseRow } from '../expenses/model';
import { fileNameOf } from './fileName';
import type { ExportContext } from './part';
import type { ZipEntry } from './zip';

/** Names each receipt while the CSV is written, so that the files that follow are just those it names. */
export function createReceiptFolder({ services, t, format }: ExportContext) {
  const keysByName = new Map<string, string>();
  const uses = new Map<string, number>();

  return {
    /** The names of its files, a page each. */
    add(expense: ExpenseRow, { storageKey, fileMimes }: AttachmentRow): string[] {
      const amount = format.plainAmount(signedAmountOf(expense));
      const stem = [expense.date, fileNameOf(expense.vendor), amount].join('_');
      // Windows and macOS take names that differ only in case for one.
      const use = (uses.get(stem.toLowerCase()) ?? 0) + 1;
      uses.set(stem.toLowerCase(), use);
      return fileMimes.map((mime, index) => {
        const copy = use > 1 ? `_(${use})` : '';
        const page = fileMimes.length > 1 ? `_${index + 1}` : '';
        const name = `${stem}${copy}${page}.${extensionOf(mime)}`;
        keysByName.set(name, fileKey(storageKey, index + 1, mime));
        return name;
      });
    },

    async *entries(): AsyncGenerator<ZipEntry> {
      const missing: string[] = [];
      for (const [name, key] of keysByName) {
        const bytes = await services.files.read(key);
        if (bytes) {
          yield { name: `receipts/${name}`, content: Readable.from(bytes), compress: false };
        } else {
          missing.push(name);
        }
      }
      if (missing.length > 0) {
        const list = Buffer.from([t('exports.missing'), ...missing].join('\r\n'));
        yield { name: 'missing-receipts.txt', content: Readable.from(list) };
      }
    },
  };
}

export type ReceiptFolder = ReturnType<typeof createReceiptFolder>;
