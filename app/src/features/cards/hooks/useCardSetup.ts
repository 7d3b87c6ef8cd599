import { useQuery } from '@tanstack/react-query';
import { cardKeySchema, validate, type CardSetup } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useForm } from '../../../shared/forms';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';

const path = '/card-setup';

/** The key goes straight to the server, and never into the queue, which is stored on the device. */
export function useCardSetup() {
  const { t } = useTranslation();
  const toast = useToast();
  const { send, sync } = useWorkspace();
  const setup = useQuery({ queryKey: [path], queryFn: () => send<CardSetup>({ path }) });

  const form = useForm({
    initial: { key: '' },
    check: values => validate(cardKeySchema, values),
    save: body => send({ method: 'PUT', path, body }).then(() => sync.catchUp()),
  });
  const save = () =>
    form.submitThen(() => {
      form.set('key', '');
      toast(t('cards.setup.saved'));
    });

  const turnOff = useDestructiveAction(
    {
      title: t('cards.off.title'),
      message: t('cards.off.message'),
      confirmLabel: t('cards.off.confirm'),
    },
    async () => {
      await send({ method: 'DELETE', path });
      await sync.catchUp();
    },
  );

  return { form, save, turnOff, lacksGateway: setup.data?.hasGateway === false };
}
