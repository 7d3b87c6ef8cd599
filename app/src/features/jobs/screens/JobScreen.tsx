import type { Job } from '@vanclerk/core';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection } from '../../../services/workspace';
import { Button, Columns, Footer, ScreenSkeleton } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { useReachOut } from '../../clients';
import { JobBilling, JobInvoiceButton } from '../../invoices';
import { JobDetails } from '../components/JobDetails';
import { JobMenu } from '../components/JobMenu';
import { JobStatusBadge } from '../components/JobStatusBadge';
import { JobSummary } from '../components/JobSummary';
import { JobTabs } from '../components/JobTabs';
import { useJobActions } from '../hooks/useJobActions';
import { useJobWords } from '../hooks/useJobWords';

function JobView({ job, navigation, route }: ScreenProps<'Job'> & { job: Job }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const mayBill = useCan('invoices.manage');
  const { call } = useReachOut();
  const { numberOf, clientOf } = useJobWords();
  const actions = useJobActions(job);
  const { next, busy } = actions;
  const site = useCollection('sites').get(job.siteId);
  const client = useCollection('clients').get(job.clientId);
  const phone = site?.contactPhone ?? client?.phone;

  const badge = <JobStatusBadge status={job.status} />;
  const details = <JobDetails job={job} />;
  const invoiceButton = mayBill && job.status === 'completed' && (
    <Suspense>
      <JobInvoiceButton job={job} />
    </Suspense>
  );
  const mainButton = next ? <Button {...next} busy={busy} /> : invoiceButton;
  const buttons = (phone || mainButton) && (
    <>
      {phone ? (
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('jobs.actions.call')}
          onPress={() => call(phone)}
        />
      ) : null}
      {mainButton}
    </>
  );

  return (
    <RecordScreen
      title={job.title}
      subtitle={`${numberOf(job)} · ${clientOf(job)}`}
      beside={isWide && badge}
      actions={
        <>
          {isWide ? buttons : badge}
          <Suspense>
            <JobMenu job={job} actions={actions} />
          </Suspense>
        </>
      }
      footer={!isWide && buttons ? <Footer>{buttons}</Footer> : undefined}
    >
      <Columns
        weights={[2, 3]}
        left={
          <>
            <JobSummary job={job} />
            {isWide && details}
          </>
        }
        right={
          <Suspense fallback={<ScreenSkeleton rows={3} />}>
            <JobTabs
              job={job}
              wanted={route.params.tab}
              onChange={tab => navigation.setParams({ tab })}
            />
            <Suspense>{mayBill && <JobBilling job={job} />}</Suspense>
            {!isWide && details}
          </Suspense>
        }
      />
    </RecordScreen>
  );
}

export function JobScreen(props: ScreenProps<'Job'>) {
  const { t } = useTranslation();
  const job = useCollection('jobs').get(props.route.params.id);
  return job ? (
    <JobView key={job.id} {...props} job={job} />
  ) : (
    <MissingRecord title={t('jobs.job')} />
  );
}
