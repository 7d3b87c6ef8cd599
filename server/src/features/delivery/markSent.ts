import { mailingAfterHandover } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import type { Sendable, SendableRow } from './sendable';

/** For a quote or an invoice that the member hands over themselves. */
export const markingSent =
  <Row extends SendableRow>(kind: Sendable<Row>) =>
  async (context: MemberContext, row: Row) => {
    kind.check(row);
    await kind.prepare?.(context, row);
    const mailing = mailingAfterHandover(row.mailing, context.now);
    return context.store.update(kind.resource, row.id, { ...kind.whenSent(context, row), mailing });
  };
