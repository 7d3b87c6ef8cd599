import { codeRequestSchema, validate } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/api';
import { Button, TextField } from '../../../shared/components';
import { FormError, useForm } from '../../../shared/forms';
import { AccountCard } from './AccountCard';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useForm({
    initial: { email },
    check: values => validate(codeRequestSchema, values),
    save: input => session.requestCode(input.email),
    onSaved: (_nothing, input) => onSent(input.email),
  });

  return (
    <AccountCard title={t('accounts.signIn')} message={t('accounts.emailHint')}>
      <TextField
        {...form.field('email')}
        label={t('accounts.email')}
        kind="email"
        autoFocus
        onSubmit={form.submit}
      />
      <FormError form={form} />
      <Button label={t('accounts.sendCode')} busy={form.busy} onPress={form.submit} />
    </AccountCard>
  );
}
