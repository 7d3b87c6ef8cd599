import { LANGUAGE_NAMES, type ImportField, type ImportValues, type Language } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';

/** Writes one of a row's values as the app will show it. */
export function useValueText() {
  const { t } = useTranslation();
  const format = useFormat();
  return (values: ImportValues, name: ImportField): string => {
    const value = values[name];
    if (typeof value === 'number') {
      return name.endsWith('Minor') ? format.money(value) : format.quantity(value);
    }
    if (value === true) {
      return t(`imports.fields.${name}`);
    }
    return (name === 'language' ? LANGUAGE_NAMES[value as Language] : value) || '';
  };
}
