import {
  field,
  joinFilled,
  newJobSchema,
  newRequestSchema,
  placeOfWorkOrder,
  validate,
  type DraftFields,
} from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';
import { usePlace, type PlaceValues } from '../../clients';
import { useJobWrites } from '../../jobs';
import { useCreateRequest } from '../../requests';
import { useConfirmed } from './useConfirmed';
import { useKeptInEdits } from './useEdits';
import { useOutcome } from './useOutcome';
import type { Review } from './useReview';

const workOrderSchema = newJobSchema.required({ title: true });

/** The known client and site that the work order names, and new ones where it names none. */
function useFoundPlace(fields: DraftFields): PlaceValues {
  const place = usePlace();
  const clients = useCollection('clients');
  const sites = useCollection('sites');
  const [found] = useState(() => {
    const { clientName, address, contactName, email } = fields;
    const { client, site } = placeOfWorkOrder(fields, clients.all, id =>
      sites.where('clientId', id),
    );
    const fresh = place.initialNew();
    // A contact's own phone is the site's. The form doesn't show that one, so it must be valid.
    const contactPhone = (contactName && field.phone.safeParse(fields.phone).data) || null;
    const phone = contactPhone ? null : fields.phone;
    return {
      clientId: client?.id ?? fresh.clientId,
      client: client ? null : { name: clientName ?? '', phone, email },
      siteId: site?.id ?? fresh.siteId,
      site: site ? null : { address: address ?? '', contactName, contactPhone },
    };
  });
  return found;
}

/** The form in which a work order becomes a job or, from a technician, a request for the office. */
export function useWorkOrderReview(review: Review) {
  const { draft, edits } = review;
  const { fields } = draft;
  const { t } = useTranslation();
  const outcome = useOutcome(draft);
  const jobWrites = useJobWrites();
  const createRequest = useCreateRequest();
  const found = useFoundPlace(fields);
  const contact = joinFilled([fields.contactName, fields.phone], ', ');

  const form = useForm({
    initial: {
      ...found,
      title: fields.title ?? '',
      // A known site keeps its own contact, so this order's goes with the instructions.
      notes: joinFilled(
        [fields.description, contact && !found.site && t('drafts.order.contact', { contact })],
        '\n',
      ),
      date: fields.date,
      number: fields.number,
      ...edits.values,
    },
    check: ({ date, number, ...values }) =>
      validate(workOrderSchema, {
        ...values,
        preferredDate: date,
        orderReference: number,
        draftId: draft.id,
      }),
    save({ title, notes, ...input }) {
      return outcome === 'job'
        ? jobWrites.create({ ...input, title, notes })
        : createRequest(
            validate(newRequestSchema, { ...input, description: joinFilled([title, notes], '\n') }),
          );
    },
    onSaved: useConfirmed(review),
  });
  useKeptInEdits(edits, form.values, Object.keys(found));
  return { form, outcome };
}
