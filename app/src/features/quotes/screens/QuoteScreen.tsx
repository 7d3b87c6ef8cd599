import { isOpenQuote, standingJobOf, type Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { ActionMenu, Columns, HeaderAction, Section, Stack } from '../../../shared/components';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PlaceSection } from '../../clients';
import { MailingNotice, usePdf } from '../../delivery';
import { JobRow, jobsByQuote, useJobWords } from '../../jobs';
import { LineItems } from '../../lines';
import { RequestRow } from '../../requests';
import { QuoteFooter } from '../components/QuoteFooter';
import { QuoteSteps } from '../components/QuoteSteps';
import { QuoteTerms } from '../components/QuoteTerms';
import { SendQuoteSheet } from '../components/SendQuoteSheet';
import { useQuoteActions } from '../hooks/useQuoteActions';
import { useQuoteWords } from '../hooks/useQuoteWords';

export function QuoteScreen(props: ScreenProps<'Quote'>) {
  const { t } = useTranslation();
  const quote = useCollection('quotes').get(props.route.params.id);
  return quote ? (
    <QuoteDetail {...props} quote={quote} />
  ) : (
    <MissingRecord title={t('quotes.quote')} />
  );
}

function QuoteDetail({ quote, navigation, route }: ScreenProps<'Quote'> & { quote: Quote }) {
  const { t } = useTranslation();
  const { titleOf, placeOf } = useQuoteWords();
  const { windowOf } = useJobWords();
  const actions = useQuoteActions(quote);
  const pdf = usePdf(quote);
  const request = useCollection('requests').get(quote.requestId);
  const jobs = useCollection('jobs').listed(jobsByQuote, quote.id);
  const send = () => navigation.setParams({ sheet: 'send' });

  const headerActions = (
    <>
      {isOpenQuote(quote) && (
        <HeaderAction icon="create-outline" label={t('common.edit')} onPress={actions.edit} />
      )}
      {quote.status !== 'draft' && <HeaderAction {...pdf.share} />}
      <ActionMenu
        title={titleOf(quote)}
        actions={[
          pdf.preview,
          (quote.status === 'sent' || quote.status === 'accepted') && {
            icon: 'paper-plane-outline',
            label: t('quotes.sendAgain'),
            onPress: send,
          },
          { icon: 'copy-outline', label: t('quotes.copy'), onPress: actions.copy },
          quote.status === 'draft' && {
            icon: 'close-circle-outline',
            label: t('quotes.decline.action'),
            onPress: actions.decline.run,
          },
          jobs.length === 0 && {
            icon: 'trash-outline',
            label: t('quotes.delete.action'),
            destructive: true,
            onPress: actions.remove.run,
          },
        ]}
      />
    </>
  );

  return (
    <RecordScreen
      title={titleOf(quote)}
      subtitle={placeOf(quote)}
      actions={headerActions}
      footer={
        <QuoteFooter quote={quote} job={standingJobOf(jobs)} actions={actions} onSend={send} />
      }
    >
      <Columns
        weights={[3, 2]}
        left={
          <>
            <QuoteSteps status={quote.status} />
            {quote.mailing && (
              <Stack padding="lg">
                <MailingNotice recordId={quote.id} mailing={quote.mailing} onRetry={send} />
              </Stack>
            )}
            <LineItems lines={quote.lines} taxRate={quote.taxRate} />
          </>
        }
        right={
          <>
            <QuoteTerms quote={quote} />
            <PlaceSection clientId={quote.clientId} siteId={quote.siteId} />
            {(request || jobs.length > 0) && (
              <Section icon="albums-outline" title={t('clients.work.title')}>
                {jobs.map(job => (
                  <JobRow key={job.id} job={job} subtitle={windowOf(job)} />
                ))}
                {request && <RequestRow request={request} />}
              </Section>
            )}
          </>
        }
      />
      {route.params.sheet === 'send' && (
        <SendQuoteSheet quote={quote} onClose={() => navigation.setParams({ sheet: undefined })} />
      )}
    </RecordScreen>
  );
}
