import { memberPatchSchema, validate, type Member } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useWrites } from '../../../services/workspace';
import { Button, SelectField, Sheet, TextField } from '../../../shared/components';
import { FormFooter, useAskToLeave, useForm } from '../../../shared/forms';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useRoleOptions } from '../hooks/useRoleOptions';

/** A member's name, and for an admin also their role and their removal. */
export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { t } = useTranslation();
  const writes = useWrites();
  const roles = useRoleOptions();
  const managesTeam = useCan('team.manage');
  const { name, role } = member;
  const form = useForm({
    initial: { name, role },
    check: values => validate(memberPatchSchema, values),
    save: patch => writes.update('members', member, patch),
    onSaved: onClose,
  });
  const askToLeave = useAskToLeave(form);

  const remove = useDestructiveAction(
    {
      title: t('team.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
    },
    async () => {
      await writes.remove('members', member);
      onClose();
    },
  );

  return (
    <Sheet
      title={name}
      subtitle={member.email ?? undefined}
      onClose={() => askToLeave(onClose)}
      footer={
        <FormFooter form={form}>
          {managesTeam && <Button variant="danger" label={t('team.remove')} onPress={remove.run} />}
        </FormFooter>
      }
    >
      <TextField
        {...form.field('name')}
        label={t('team.name')}
        kind="name"
        onSubmit={form.submit}
      />
      {managesTeam && (
        <SelectField
          {...form.field('role')}
          label={t('team.role')}
          options={roles}
          hint={t(`team.roleHints.${form.values.role}`)}
        />
      )}
    </Sheet>
  );
}
