import { fold } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';

/** Warns that a new client may be one that the business already has. Namesakes are allowed. */
export function useNamesakeHint(name: string | undefined) {
  const { t } = useTranslation();
  const { all } = useCollection('clients');
  // As the form opened, or a client would be their own namesake while being saved.
  const [names] = useState(() => new Set(all.map(client => fold(client.name))));
  return name && names.has(fold(name.trim())) ? t('clients.namesake') : undefined;
}
