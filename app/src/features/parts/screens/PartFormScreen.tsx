import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import { Notice, Stack, TextField, useToast } from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks/useAction';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { useJobWrites } from '../../jobs';
import { BarcodeField } from '../components/BarcodeField';
import { OfficeFields } from '../components/OfficeFields';
import { UnknownCodeNotice } from '../components/UnknownCodeNotice';
import { usePartForm, type SavedPart } from '../hooks/usePartForm';

export function PartFormScreen({ navigation, route }: ScreenProps<'PartForm'>) {
  const { id, barcode, jobId } = route.params ?? {};
  const { t } = useTranslation();
  const toast = useToast();
  const { addPart } = useJobWrites();
  const isOffice = useCan('parts.write');
  const part = useCollection('parts').get(id);

  const goOn = useAction(async (saved: SavedPart) => {
    if (jobId) {
      // The part is saved even if the job refuses the line, so the form closes either way.
      return addPart(jobId, saved).finally(navigation.goBack);
    }
    toast(t('common.saved'));
    return id ? navigation.goBack() : navigation.replace('Part', { id: saved.id });
  });
  const form = usePartForm({ part, barcode, onSaved: saved => goOn.run(saved) });
  useLeaveGuard(form);

  const title = t(id ? 'parts.edit' : 'parts.new');
  if (id && !(part && isOffice)) {
    return <MissingRecord title={title} />;
  }
  return (
    <RecordScreen
      width="narrow"
      title={title}
      footer={
        <FormFooter
          form={{ ...form, busy: form.busy || goOn.busy }}
          label={jobId && t('parts.saveToJob')}
        />
      }
    >
      <Stack gap="md" padding="lg">
        {barcode ? <UnknownCodeNotice barcode={barcode} onGiven={goOn.run} /> : null}
        <TextField
          {...form.field('name')}
          label={t('parts.fields.name')}
          autoFocus={!id}
          onSubmit={form.submit}
        />
        <TextField {...form.field('sku')} kind="code" label={t('parts.fields.sku')} />
        <BarcodeField form={form} />
        {!isOffice && !barcode && <Notice tone="slate" message={t('parts.officePrices')} />}
      </Stack>
      {isOffice && <OfficeFields form={form} />}
    </RecordScreen>
  );
}
