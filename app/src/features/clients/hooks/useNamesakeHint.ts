import { fold } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineIndex, useCollection } from '../../../services/workspace';

const namesakes = defineIndex('clients', { groupsOf: ({ name }) => [fold(name)] });

/** Warns that a new client may be one that the business already has. Namesakes are allowed. */
export function useNamesakeHint(name = '') {
  const { t } = useTranslation();
  // As the form opened, or a client would be their own namesake while being saved.
  const [clients] = useState(useCollection('clients'));
  return clients.listed(namesakes, fold(name.trim())).length > 0
    ? t('clients.namesake')
    : undefined;
}
