import { useState } from 'react';
import { AmountField, type NumberFieldProps } from '../../../shared/components';

/** Its value is negative, whether or not a minus sign is typed. */
export function DiscountField({ value, onChange, ...field }: NumberFieldProps) {
  const [hasMinus, setHasMinus] = useState(false);
  return (
    <AmountField
      {...field}
      value={value && !hasMinus ? -value : value}
      onChange={typed => {
        setHasMinus((typed ?? 0) < 0);
        onChange(typed && -Math.abs(typed));
      }}
    />
  );
}
