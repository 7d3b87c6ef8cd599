import { REQUEST_DEFAULTS, type NewRequest } from '@vanclerk/core';
import { confirmingDraft, useCollection, useWrites } from '../../../services/workspace';
import { usePlace } from '../../clients';

/** Saves a new request, with the client and site that it may bring. */
export function useCreateRequest() {
  const writes = useWrites();
  const place = usePlace();
  const clients = useCollection('clients');
  const sites = useCollection('sites');

  return (input: NewRequest) => {
    const { body, values, also } = place.preview(input);
    const preview = {
      ...REQUEST_DEFAULTS,
      ...values,
      enteredName: (input.client ?? clients.get(values.clientId))?.name ?? '',
      enteredAddress: (input.site ?? sites.get(values.siteId))?.address ?? '',
    };
    return writes.create('requests', body, {
      preview,
      also: [...also, ...confirmingDraft(input.draftId)],
    });
  };
}
