import {
  checkOfferable,
  emailSchema,
  mailingAfterHandover,
  pick,
  queuedMailing,
  validate,
  type Email,
} from '@vanclerk/core';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useCollection, useWrites } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';
import { collectionOf, type HANDOVER, type Sendable } from '../sendable';
import { usePdf } from './usePdf';

export type Way = 'email' | typeof HANDOVER.way | 'mark';

export interface Sending {
  record: Sendable;
  /** What changes on it as soon as its email is queued. */
  whenQueued?: Partial<Sendable>;
  /** What has changed on it once the client has it. */
  whenSent: Partial<Sendable>;
}

export function useSendForm({ record, whenQueued, whenSent }: Sending, onDone: () => void) {
  const writes = useWrites();
  const pdf = usePdf(record);
  const client = useCollection('clients').get(record.clientId);
  const [way, setWay] = useState<Way>('email');
  const { mailing } = record;
  const lacksAddress = client?.email === null;

  function act(name: string, body: object, preview: Partial<Sendable>) {
    checkOfferable(record.lines);
    // Nobody sends a total that they haven't seen.
    const shown = pick(record, ['lines', 'taxRate']);
    return writes.act(collectionOf(record), record, name, { body: { ...body, shown }, preview });
  }

  async function sendEmail(email: Email, keepsAddress: boolean) {
    const queued = queuedMailing(mailing, email, { id: newId(), now: new Date().toISOString() });
    await act('email', email, { ...whenQueued, mailing: queued });
    if (lacksAddress && keepsAddress) {
      await writes.update('clients', client, { email: email.to });
    }
  }

  async function handOver() {
    const kept = mailingAfterHandover(mailing, new Date().toISOString());
    await act('mark-sent', {}, { ...whenSent, mailing: kept });
    if (way !== 'mark') {
      await pdf.handOver();
    }
  }

  const unsent = mailing?.state === 'sent' ? null : mailing;
  // A withheld email may have been meant for another client.
  const to =
    mailing?.state === 'withheld' ? client?.email : (unsent?.to ?? client?.email ?? mailing?.to);
  const form = useForm({
    initial: {
      to: to ?? '',
      message: unsent?.message ?? '',
      keepsAddress: true,
    },
    check: ({ keepsAddress, ...values }) =>
      way === 'email' && { email: validate(emailSchema, values), keepsAddress },
    save: input => (input ? sendEmail(input.email, input.keepsAddress) : handOver()),
    onSaved: onDone,
  });

  return { form, way, setWay, client, lacksAddress, pdf };
}
