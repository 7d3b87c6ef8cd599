import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import {
  FieldRow,
  IconButton,
  SelectField,
  TextField,
  type BaseFieldProps,
} from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import { useClientsByName } from '../hooks/useClientsByName';
import { useClientSearchWords } from '../hooks/useClientSearchWords';
import { useNamesakeHint } from '../hooks/useNamesakeHint';
import { usePlace, type PlaceValues } from '../hooks/usePlace';

interface ClientFieldProps extends Partial<BaseFieldProps> {
  form: Form<PlaceValues>;
  siteOptional?: boolean;
}

/** While closed, the field needs the name of one client, and not of thousands. */
function useClientOptions(chosenId: string | null, isOpen: boolean) {
  const clients = useClientsByName();
  const chosen = useCollection('clients').get(chosenId);
  const sites = useCollection('sites');
  const wordsOf = useClientSearchWords();
  return useMemo(
    () =>
      (isOpen ? clients : [chosen ?? []].flat())
        .filter(client => !client.archived || client.id === chosen?.id)
        .map(client => ({
          value: client.id,
          label: client.name,
          subtitle: sites
            .where('clientId', client.id)
            .map(({ address }) => address)
            .join(' · '),
          keywords: wordsOf(client).join(' '),
        })),
    [isOpen, clients, chosen, sites, wordsOf],
  );
}

export function ClientField({ form, siteOptional, ...look }: ClientFieldProps) {
  const { t } = useTranslation();
  const place = usePlace();
  const [isOpen, setIsOpen] = useState(false);
  const options = useClientOptions(form.values.clientId, isOpen);
  const hasClients = useClientsByName().some(({ archived }) => !archived);
  const namesakeHint = useNamesakeHint(form.values.client?.name);
  const [wasAskedFor, setWasAskedFor] = useState(false);
  const optional = (label: string) => t('common.optional', { label });

  function change(next: PlaceValues) {
    const typed = form.values.site?.address;
    // An address that was typed stays, unless the client has sites to choose from.
    const site = next.site && (typed || !siteOptional) ? { address: typed ?? '' } : null;
    form.set('clientId', next.clientId);
    form.set('client', next.client);
    form.set('siteId', next.site && !site ? null : next.siteId);
    form.set('site', site);
  }

  function addNew(name: string) {
    setWasAskedFor(true);
    change(place.initialNew({ name }));
  }

  if (!form.values.client) {
    return (
      <SelectField
        {...form.field('clientId')}
        label={t('clients.client')}
        {...look}
        searchable={hasClients}
        options={options}
        onToggle={setIsOpen}
        emptyMessage={t('clients.empty.title')}
        onChange={clientId =>
          clientId !== form.values.clientId && change(place.initial({ clientId }))
        }
        addNew={{ label: t('clients.new'), onPress: addNew }}
      />
    );
  }
  return (
    <>
      <TextField
        {...form.field('client.name')}
        label={t('clients.place.newClientName')}
        hint={namesakeHint}
        {...look}
        kind="name"
        autoFocus={wasAskedFor}
        trailing={
          hasClients && (
            <IconButton
              icon="people-outline"
              variant="muted"
              label={t('clients.place.chooseClient')}
              onPress={() => change(place.initial())}
            />
          )
        }
      />
      <FieldRow>
        <TextField
          {...form.field('client.phone')}
          kind="phone"
          label={optional(t('clients.fields.phone'))}
        />
        <TextField
          {...form.field('client.email')}
          kind="email"
          label={optional(t('clients.fields.email'))}
        />
      </FieldRow>
    </>
  );
}
