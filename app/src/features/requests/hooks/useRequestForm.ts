import { newRequestSchema, validate, type ServiceRequest } from '@vanclerk/core';
import { useWrites } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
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
  const opened = useAsOpened(request);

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
