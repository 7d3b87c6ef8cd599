import { newRequestSchema, validate, type ServiceRequest } from '@vanclerk/core';
import { useState } from 'react';
import { useWrites } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';
import { usePlace } from '../../clients';
import { useCreateRequest } from './useCreateRequest';

export function useRequestForm(
  request: ServiceRequest | undefined,
  clientId: string | undefined,
  onSaved: (id: string) => void,
) {
  const writes = useWrites();
  const place = usePlace();
  const create = useCreateRequest();
  // Compared with the request as the form opened, so that a colleague's change isn't written back.
  const [opened] = useState(request);

  return useForm({
    initial: {
      ...place.initial(opened ?? { clientId }),
      description: opened?.description ?? '',
      preferredDate: opened?.preferredDate ?? null,
      orderReference: opened?.orderReference ?? '',
    },
    check: values => validate(newRequestSchema, values),
    save(input) {
      const { body, also } = place.preview(input);
      return opened ? writes.update('requests', opened, body, { also }) : create(input);
    },
    onSaved,
  });
}
