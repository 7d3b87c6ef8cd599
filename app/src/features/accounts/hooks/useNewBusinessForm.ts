import { languageOf, newBusinessSchema, validate } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { useSession } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { useForm } from '../../../shared/forms';
import { currencyOf } from '../options';

export function useNewBusinessForm() {
  const { i18n } = useTranslation();
  const session = useSession();
  const { locale, timeZone } = useDevice();
  // Made here, so that trying again after a lost reply makes no second business.
  const [id] = useState(() => newId());
  const country = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? locale.toUpperCase();

  return useForm({
    initial: {
      name: '',
      ownerName: '',
      locale: languageOf(i18n.language),
      country: currencyOf(country) ? country : '',
      currency: currencyOf(country) ?? '',
    },
    check: values => validate(newBusinessSchema, { ...values, id, timeZone }),
    async save(body) {
      await session.send({ method: 'POST', path: '/businesses', body });
      await session.refreshAccount(id);
    },
  });
}
