import type { Quote } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import {
  Button,
  Columns,
  DateField,
  FieldRow,
  Section,
  Text,
  useToast,
} from '../../../shared/components';
import { FormFooter, useLeaveGuard } from '../../../shared/forms';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PlaceFields } from '../../clients';
import { LineEditor, TaxRateField } from '../../lines';
import { QuoteSteps } from '../components/QuoteSteps';
import { useQuoteForm, type QuoteSource } from '../hooks/useQuoteForm';
import { useQuoteWords } from '../hooks/useQuoteWords';

export function QuoteFormScreen({ navigation, route: { params } }: ScreenProps<'QuoteForm'>) {
  const { t } = useTranslation();
  const quotes = useCollection('quotes');
  const request = useCollection('requests').get(params?.requestId);
  const quote = quotes.get(params?.id);
  if (params?.id && !quote) {
    return <MissingRecord title={t('quotes.quote')} />;
  }
  const fromRequest = request && { ...request, requestId: request.id };
  const source = quote ??
    quotes.get(params?.copyOf) ??
    fromRequest ?? { clientId: params?.clientId };
  return (
    <QuoteEditor
      navigation={navigation}
      quote={quote}
      source={source}
      keepsClient={Boolean(quote?.requestId ?? request)}
    />
  );
}

interface QuoteEditorProps extends Pick<ScreenProps<'QuoteForm'>, 'navigation'> {
  quote: Quote | undefined;
  source: QuoteSource;
  keepsClient: boolean;
}

function QuoteEditor({ navigation, quote, source, keepsClient }: QuoteEditorProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isWide = useIsWide();
  const { titleOf, placeOf } = useQuoteWords();
  const request = useCollection('requests').get(source.requestId);
  const form = useQuoteForm(quote, source, (id, isSending) => {
    const params = isSending ? ({ id, sheet: 'send' } as const) : { id };
    if (!isSending) {
      toast(t('common.saved'));
    }
    return quote ? navigation.popTo('Quote', params) : navigation.replace('Quote', params);
  });
  useLeaveGuard(form);

  const { status = 'draft' } = quote ?? {};
  const { clientId, siteId } = form.values;
  const asksClientFirst = !isWide && !source.clientId;
  const asked = request?.clientId === clientId && (
    <Section icon="chatbox-outline" title={t('requests.request')}>
      <Text tone="secondary" selectable>
        {request.description}
      </Text>
    </Section>
  );
  const client = (
    <Section icon="person-outline" title={t('clients.client')}>
      <PlaceFields form={form} siteOptional lockClient={keepsClient} />
    </Section>
  );

  return (
    <RecordScreen
      title={quote ? titleOf(quote) : t('quotes.new')}
      subtitle={clientId ? placeOf({ clientId, siteId }) : undefined}
      footer={
        <FormFooter
          form={{ ...form, submit: form.submitToSend }}
          icon="paper-plane-outline"
          label={t(status === 'draft' ? 'quotes.send' : 'quotes.sendAgain')}
        >
          <Button
            variant="secondary"
            label={t(status === 'draft' ? 'quotes.saveDraft' : 'common.save')}
            onPress={form.submit}
          />
        </FormFooter>
      }
    >
      <Columns
        weights={[2, 1]}
        left={
          <>
            <QuoteSteps status={status} />
            {asksClientFirst && client}
            {!isWide && asked}
            <LineEditor form={form} clientId={clientId} />
          </>
        }
        right={
          <>
            {isWide && asked}
            {isWide && client}
            <Section icon="calculator-outline" title={t('quotes.terms')}>
              <FieldRow>
                <TaxRateField {...form.field('taxRate')} />
                <DateField {...form.field('validUntil')} label={t('quotes.fields.validUntil')} />
              </FieldRow>
            </Section>
            {!isWide && !asksClientFirst && client}
          </>
        }
      />
    </RecordScreen>
  );
}
