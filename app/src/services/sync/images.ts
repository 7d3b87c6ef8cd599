import type { Attachment, AttachmentLinks } from '@vanclerk/core';
import { Semaphore } from 'async-mutex';
import type { Send } from '../api/http';
import type { MemberStorage } from './memberStorage';
import type { Queue } from './queue';

/** A page, counted from 1, or the small picture of the first. */
export type ImageName = number | 'thumbnail';

const keyOf = (attachmentId: string, image: ImageName) => `${attachmentId}-${image}.jpg`;

/** A signed link, on the address by which this device reaches the server. */
export const onServer = (serverUrl: string, link: string) =>
  link.replace(/^https?:\/\/[^/]+/, () => serverUrl);

/** Attachments' images. Once seen, each stays on the device under its id. */
export class Images {
  private readonly storage: MemberStorage;
  private readonly queue: Queue;
  private readonly send: Send;
  private readonly serverUrl: string;
  /** A list's thumbnails never hold up the page in view, and those scrolled past aren't fetched. */
  private readonly thumbnailTurns = new Semaphore(3);

  constructor(storage: MemberStorage, queue: Queue, send: Send, serverUrl: string) {
    this.storage = storage;
    this.queue = queue;
    this.send = send;
    this.serverUrl = serverUrl;
  }

  /** Null where there is no picture: a PDF that is locked, or not uploaded yet. */
  async uriOf(
    attachmentId: string,
    image: ImageName,
    signal?: AbortSignal,
  ): Promise<string | null> {
    const { unsentFiles, viewedFiles } = this.storage;
    const page = image === 'thumbnail' ? 1 : image;
    const upload = this.queue.entries.find(
      ({ effects, files }) => effects[0].id === attachmentId && files.length > 0,
    );
    if (upload) {
      const file = upload.files[page - 1];
      return file?.mime.startsWith('image/') ? unsentFiles.uriOf(file.key) : null;
    }

    const key = keyOf(attachmentId, image);
    const kept = await viewedFiles.uriOf(key);
    if (kept) {
      return kept;
    }
    const download = async () => signal?.aborted || this.download(attachmentId, image);
    await (image === 'thumbnail' ? this.thumbnailTurns.runExclusive(download) : download());
    return viewedFiles.uriOf(key);
  }

  async forget({ id, pages }: Attachment): Promise<void> {
    const images: ImageName[] = ['thumbnail', ...pages.map((_size, index) => index + 1)];
    await Promise.allSettled(
      images.map(image => this.storage.viewedFiles.remove(keyOf(id, image))),
    );
  }

  private async download(attachmentId: string, image: ImageName): Promise<void> {
    const links = await this.send<AttachmentLinks>({ path: `/attachments/${attachmentId}` });
    const link = image === 'thumbnail' ? links.thumbnailUrl : links.pageUrls[image - 1];
    if (link) {
      const url = onServer(this.serverUrl, link);
      await this.storage.viewedFiles.download(keyOf(attachmentId, image), url);
    }
  }
}
