import { once } from 'node:events';
import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Readable;
  /** Off for photos and PDFs, which are compressed already. */
  compress?: boolean;
}

/** Asks for the next entry only once the reader has taken the last, and stops when the reader leaves. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const closing = new AbortController();
  const { signal } = closing;
  output.once('close', () => closing.abort());

  // yazl holds on to what it is given until the end, so it gets a way to each file, not the file.
  const waiting: Readable[] = [];
  const handOver = (take: (error: null, content: Readable) => void) =>
    take(null, waiting.shift() as Readable);

  async function fill() {
    for await (const { name, content, compress = true } of entries) {
      waiting.push(content);
      zip.addReadStreamLazy(name, { compress }, handOver);
      await finished(addAbortSignal(signal, content));
      if (output.writableNeedDrain) {
        await once(output, 'drain', { signal });
      }
    }
    zip.end();
  }

  zip.on('error', error => output.destroy(error));
  fill().catch(error => output.destroy(error));
  return output;
}
