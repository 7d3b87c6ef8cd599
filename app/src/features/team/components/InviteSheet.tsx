import { INVITE_DAYS, newInviteSchema, shift, validate, type NewInvite } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites } from '../../../services/workspace';
import { SelectField, Sheet, TextField, useToast } from '../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../shared/forms';
import { useRoleOptions } from '../hooks/useRoleOptions';

const BLANK: NewInvite = { name: '', email: '', role: 'technician' };

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const writes = useWrites();
  const toast = useToast();
  const roles = useRoleOptions();
  const form = useForm({
    initial: BLANK,
    check: values => validate(newInviteSchema, values),
    save: input =>
      writes.create('invites', input, {
        preview: { ...input, expiresAt: shift(new Date(), INVITE_DAYS, 'day') },
      }),
    onSaved(_id, { name }) {
      toast(t('team.invited', { name }));
      onClose();
    },
  });
  const askToLeave = useAskToLeave(form);

  return (
    <Sheet
      title={t('team.inviteTitle')}
      subtitle={t('team.inviteHint')}
      onClose={() => askToLeave(onClose)}
      footer={<FormFooter form={form} label={t('team.sendInvite')} />}
    >
      <TextField {...form.field('name')} label={t('team.name')} kind="name" autoFocus />
      <TextField
        {...form.field('email')}
        label={t('accounts.email')}
        kind="email"
        onSubmit={form.submit}
      />
      <SelectField
        {...form.field('role')}
        label={t('team.role')}
        options={roles}
        hint={t(`team.roleHints.${form.values.role}`)}
      />
    </Sheet>
  );
}
