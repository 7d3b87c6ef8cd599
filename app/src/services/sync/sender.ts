import type { QueryClient } from '@tanstack/react-query';
import { i18n } from '@vanclerk/core';
import { ApiError, isVerdict, unexplained } from '../api/errors';
import type { Send } from '../api/http';
import { firstSendable } from './dependencies';
import { asSent, inState, isUpload, withIdReplaced, type Entry } from './entry';
import type { MemberStorage } from './memberStorage';
import type { Queue } from './queue';

const MAX_FAILURES = 5;

/** A slow upload holds no small write up. */
const LANES = { writes: (entry: Entry) => !isUpload(entry), uploads: isUpload };

type Lane = keyof typeof LANES;

export interface SenderOptions {
  storage: MemberStorage;
  queue: Queue;
  send: Send;
  queryClient: QueryClient;
  retryDelay(failures: number): number;
  onSent(): void;
  /** True if a form that is still open has taken the refusal, so the entry needn't be kept. */
  offerRefusal(entry: Entry, error: ApiError): boolean;
}

/** The answer says nothing about the write itself, which is tried again without limit. */
const isPassing = ({ status, body }: ApiError) =>
  [401, 408, 429, 503].includes(status) || body.code === 'not_a_member';

/** Works through the queue. React Query runs each pass, and repeats it until nothing is left. */
export class Sender {
  private readonly options: SenderOptions;
  private latestPass = 0;
  private isStopped = true;

  constructor(options: SenderOptions) {
    this.options = options;
  }

  /** Nothing is sent before this, or after its result is called. */
  start(): () => void {
    this.isStopped = false;
    return () => {
      this.isStopped = true;
    };
  }

  /** Starts a pass now, in place of one that may be waiting to try again. */
  async wake(): Promise<void> {
    const { queryClient, retryDelay, storage } = this.options;
    const pass = ++this.latestPass;
    await Promise.allSettled(
      (Object.keys(LANES) as Lane[]).map(lane =>
        queryClient
          .getMutationCache()
          .build(queryClient, {
            // Held for one pass only, so that a tab in the background never blocks the one in front.
            mutationFn: () => storage.instances.exclusively(lane, () => this.drain(lane)),
            retry: () => pass === this.latestPass,
            retryDelay,
            networkMode: 'always',
            // It is also how often a waiting pass is looked at, so 0 would spin while offline.
            gcTime: 10_000,
          })
          .execute(undefined),
      ),
    );
  }

  private async drain(lane: Lane): Promise<void> {
    const { queue } = this.options;
    const nextDue = () =>
      firstSendable(queue.entries, entry => LANES[lane](entry) && entry.dueAt <= Date.now());
    const nextInOtherLane = () => firstSendable(queue.entries, entry => !LANES[lane](entry))?.id;
    if (this.isStopped || !firstSendable(queue.entries, LANES[lane])) {
      return;
    }
    // Another copy of the app may have sent them while this one waited for the lane.
    await queue.load();
    for (let entry = nextDue(); entry && !this.isStopped; entry = nextDue()) {
      const before = nextInOtherLane();
      await this.deliver(entry);
      // It may have been what an entry there was waiting for.
      if ((nextInOtherLane() ?? before) !== before) {
        void this.wake();
      }
    }
    if (firstSendable(queue.entries, LANES[lane])) {
      throw new Error('A write is not due yet.');
    }
  }

  private async deliver(entry: Entry): Promise<void> {
    const { method, path, id } = entry;
    let saved: { id?: string } | undefined;
    try {
      const body = isUpload(entry) ? await this.formFor(entry) : entry.body;
      saved = await this.options.send({ method, path, body, headers: { 'Idempotency-Key': id } });
    } catch (error) {
      if (!(error instanceof ApiError) || isPassing(error)) {
        throw error;
      }
      return isVerdict(error) ? this.refuse(entry, error) : this.countFailure(entry, error);
    }
    return this.accept(entry, saved);
  }

  private async formFor({ body = {}, files }: Entry): Promise<FormData> {
    const form = new FormData();
    Object.entries(body).forEach(([name, value]) => form.append(name, String(value ?? '')));
    for (const file of files) {
      // Counted as a failure, or a file that is gone would hold up every later upload for good.
      await this.options.storage.unsentFiles
        .appendTo(form, 'file', file)
        .catch(() => Promise.reject(unexplained(500, i18n.t('errors.fileGone'))));
    }
    return form;
  }

  /** The server may answer a new record with one that it already had. Later entries then use that. */
  private async accept(
    { id, effects: [subject] }: Entry,
    answer: { id?: string } = {},
  ): Promise<void> {
    const { id: serverId = subject.id } = answer;
    const isReplaced = subject.kind === 'create' && serverId !== subject.id;
    await this.options.queue.revise(entries =>
      entries
        .filter(entry => entry.id === id || isReplaced)
        .map(entry => (entry.id === id ? asSent(entry, answer) : entry))
        .map(entry => (isReplaced ? withIdReplaced(entry, subject.id, serverId) : entry)),
    );
    this.options.onSent();
  }

  private refuse(entry: Entry, error: ApiError): Promise<void> {
    const { queue, offerRefusal } = this.options;
    if (error.body.code === 'already_deleted') {
      return this.accept(entry);
    }
    if (offerRefusal(entry, error)) {
      return queue.remove([entry]);
    }
    if (error.body.existingId && entry.effects[0].kind === 'create') {
      return this.accept(entry, { id: error.body.existingId });
    }
    return queue.update(entry.id, stored => inState(stored, 'refused', error.body));
  }

  private async countFailure(entry: Entry, error: ApiError): Promise<void> {
    const { queue, send, retryDelay } = this.options;
    // If the whole server is unwell this throws, and the failure isn't held against the entry.
    await send({ path: '/health' });
    const failures = entry.failures + 1;
    await queue.update(entry.id, stored =>
      failures < MAX_FAILURES
        ? { ...stored, failures, dueAt: Date.now() + retryDelay(failures) }
        : inState(stored, 'refused', error.body),
    );
  }
}
