import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../../services/workspace';
import { IconButton, PercentField, SelectField, type FieldProps } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

/** One of the business's named rates, or any other that is typed. */
export function TaxRateField(field: Omit<FieldProps<number, number | null>, 'label'>) {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const { taxRates = [], defaultTaxRate = 0 } = useBusiness();
  const [isTyping, setIsTyping] = useState(false);
  const label = t('lines.taxRate.label');

  if (taxRates.length === 0) {
    return <PercentField {...field} label={label} />;
  }
  if (isTyping) {
    const chooseNamed = () => {
      setIsTyping(false);
      field.onChange(defaultTaxRate);
    };
    const back = (
      <IconButton
        icon="close"
        variant="muted"
        label={t('lines.taxRate.named')}
        onPress={chooseNamed}
      />
    );
    return <PercentField {...field} label={label} autoFocus trailing={back} />;
  }

  const rates = new Set([...taxRates.map(({ rate }) => rate), field.value ?? defaultTaxRate]);
  const options = [...rates].map(value => {
    const names = taxRates.filter(({ rate }) => rate === value).map(({ name }) => name);
    return { value, label: `${names.join(' / ')} ${percent(value)}`.trim() };
  });
  const other = { label: t('lines.taxRate.other'), onPress: () => setIsTyping(true) };
  return <SelectField {...field} label={label} options={options} addNew={other} />;
}
