import { Stack, type BaseFieldProps } from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import type { PlaceValues } from '../hooks/usePlace';
import { ClientField } from './ClientField';
import { SiteField } from './SiteField';

interface PlaceFieldsProps<Values extends PlaceValues> {
  form: Form<Values>;
  /** The client is that of the request or quote that the record comes from. */
  lockClient?: boolean;
  siteOptional?: boolean;
  clientProps?: Partial<BaseFieldProps>;
  siteProps?: Partial<BaseFieldProps>;
}

/** A client and one of their sites. A new one of either is typed in place, and saved with the form. */
export function PlaceFields<Values extends PlaceValues>({
  lockClient,
  siteOptional,
  clientProps,
  siteProps,
  ...props
}: PlaceFieldsProps<Values>) {
  // The fields touch only the values of `PlaceValues`, whatever else the form holds.
  const form = props.form as unknown as Form<PlaceValues>;
  return (
    <Stack gap="md">
      <ClientField form={form} siteOptional={siteOptional} disabled={lockClient} {...clientProps} />
      <SiteField form={form} optional={siteOptional} {...siteProps} />
    </Stack>
  );
}
