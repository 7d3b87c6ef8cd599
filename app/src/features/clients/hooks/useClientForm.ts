import { CLIENT_DEFAULTS, newClientSchema, validate, type Client } from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import { useMember, useWrites } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import { siteCreated } from '../effects';

export function useClientForm(client: Client | undefined, onSaved: (id: string) => void) {
  const writes = useWrites();
  const { id: createdBy } = useMember();
  const opened = useAsOpened(client);

  return useForm({
    initial: {
      name: opened?.name ?? '',
      phone: opened?.phone ?? '',
      email: opened?.email ?? '',
      notes: opened?.notes ?? '',
      billingAddress: opened?.billingAddress ?? '',
      taxNumber: opened?.taxNumber ?? '',
      language: opened?.language ?? null,
      sites: [{ address: '', access: '' }],
    },
    check: values =>
      validate(newClientSchema, {
        ...values,
        sites: values.sites.filter(({ address, access }) => (address + access).trim()),
      }),
    save({ sites: typed = [], ...details }) {
      if (opened) {
        return writes.update('clients', opened, details);
      }
      const id = newId();
      const sites = typed.map(site => ({ ...site, id: newId() }));
      const also = sites.map(site => siteCreated({ ...site, clientId: id, createdBy }));
      const preview = { ...CLIENT_DEFAULTS, ...details };
      return writes.create('clients', { ...details, id, sites }, { preview, also });
    },
    onSaved,
  });
}
