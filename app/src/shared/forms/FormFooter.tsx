import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, Notice, type IconName } from '../components';

interface FormFooterProps {
  form: { error?: string; busy: boolean; submit(): void };
  label?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Buttons that come before the one that saves. */
  children?: ReactNode;
}

export const FormError = ({ form }: { form: { error?: string } }) =>
  form.error ? <Notice tone="red" message={form.error} /> : null;

/** The button that saves, under whatever kept the form from being saved. */
export function FormFooter({ form, label, icon, disabled, children }: FormFooterProps) {
  const { t } = useTranslation();
  return (
    <Footer above={form.error ? <FormError form={form} /> : undefined}>
      {children}
      <Button
        icon={icon}
        label={label ?? t('common.save')}
        busy={form.busy}
        disabled={disabled}
        onPress={form.submit}
      />
    </Footer>
  );
}
