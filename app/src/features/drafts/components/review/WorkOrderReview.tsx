import { useTranslation } from 'react-i18next';
import { DateField, FieldRow, Notice, Section, TextField } from '../../../../shared/components';
import { PlaceFields } from '../../../clients';
import type { Review } from '../../hooks/useReview';
import { useWorkOrderReview } from '../../hooks/useWorkOrderReview';
import { DoubtPanel } from './DoubtPanel';
import { MainSection } from './MainSection';
import { ReviewBody } from './ReviewBody';

export function WorkOrderReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { edits, propsOf } = review;
  const { form, outcome } = useWorkOrderReview(review);
  const { clientId, client, siteId, site } = form.values;
  const place = client ? 'newClient' : site ? 'newSite' : siteId && 'known';

  const doubtAbout = (field: 'title' | 'date' | 'number') => (
    <DoubtPanel
      review={review}
      field={field}
      value={form.values[field]}
      onPick={value => {
        form.set(field, String(value));
        edits.add({ [field]: value });
      }}
    />
  );
  const doubtAboutNew = (field: 'clientName' | 'address', name: 'client.name' | 'site.address') => (
    <DoubtPanel
      review={review}
      field={field}
      value={form.field(name).value}
      onPick={value => {
        edits.add({ clientId, client, siteId, site });
        form.set(name, String(value));
      }}
    />
  );

  return (
    <ReviewBody
      review={review}
      error={form.error}
      main={{
        label: t('drafts.review.confirm'),
        icon: 'checkmark',
        busy: form.busy,
        onPress: form.submit,
      }}
    >
      <MainSection review={review} icon="clipboard-outline">
        <TextField
          {...form.field('title')}
          label={t('drafts.fields.title')}
          {...propsOf('title')}
        />
        {doubtAbout('title')}
        <FieldRow>
          <DateField
            {...form.field('date')}
            clearable
            label={t('drafts.order.date')}
            {...propsOf('date')}
          />
          <TextField
            {...form.field('number')}
            kind="code"
            label={t('drafts.order.number')}
            {...propsOf('number')}
          />
        </FieldRow>
        {doubtAbout('date')}
        {doubtAbout('number')}
      </MainSection>
      <Section
        icon="person-outline"
        title={t('drafts.order.place')}
        trailing={place ? t(`drafts.order.${place}`) : undefined}
      >
        <PlaceFields
          form={form}
          clientProps={propsOf('clientName')}
          siteProps={propsOf('address')}
        />
        {client && doubtAboutNew('clientName', 'client.name')}
        {site && doubtAboutNew('address', 'site.address')}
      </Section>
      <Section icon="document-text-outline" title={t('expenses.sections.details')}>
        <TextField
          {...form.field('notes')}
          kind="multiline"
          label={t('drafts.order.notes')}
          {...propsOf('description')}
        />
        <Notice
          tone="slate"
          message={t(outcome === 'job' ? 'drafts.order.toTray' : 'drafts.order.toOffice')}
        />
      </Section>
    </ReviewBody>
  );
}
