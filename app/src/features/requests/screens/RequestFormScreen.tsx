import type { ServiceRequest } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import { DateField, FieldRow, Section, TextField, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PlaceFields } from '../../clients';
import { useRequestForm } from '../hooks/useRequestForm';

export function RequestFormScreen(props: ScreenProps<'RequestForm'>) {
  const { t } = useTranslation();
  const id = props.route.params?.id;
  const request = useCollection('requests').get(id);
  const mayEdit = useCan('requests.write');
  return id && !(request && mayEdit) ? (
    <MissingRecord title={t('requests.edit')} />
  ) : (
    <RequestForm {...props} request={request} />
  );
}

function RequestForm({
  navigation,
  route,
  request,
}: ScreenProps<'RequestForm'> & { request?: ServiceRequest }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useRequestForm(request, route.params?.clientId, id => {
    toast(t('common.saved'));
    return request ? navigation.goBack() : navigation.replace('Request', { id });
  });
  useLeaveGuard(form);

  return (
    <RecordScreen
      width="narrow"
      title={t(request ? 'requests.edit' : 'requests.new')}
      footer={<FormFooter form={form} />}
    >
      <Section icon="person-outline" title={t('clients.client')}>
        <PlaceFields
          form={form}
          lockClient={request?.status === 'quoted' || request?.status === 'converted'}
        />
      </Section>
      <Section icon="chatbox-outline" title={t('requests.request')} gap="md">
        <TextField
          {...form.field('description')}
          kind="multiline"
          label={t('requests.fields.description')}
          placeholder={t('requests.fields.descriptionExample')}
        />
        <FieldRow minWidth={170}>
          <DateField
            {...form.field('preferredDate')}
            clearable
            label={t('requests.fields.preferredDate')}
            placeholder={t('requests.anyDay')}
          />
          <TextField
            {...form.field('orderReference')}
            kind="code"
            label={t('common.optional', { label: t('requests.fields.orderReference') })}
          />
        </FieldRow>
      </Section>
    </RecordScreen>
  );
}
