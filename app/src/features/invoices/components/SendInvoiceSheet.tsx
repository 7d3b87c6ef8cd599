import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import type { OpenInvoice } from '../hooks/useInvoices';
import { useInvoiceWords } from '../hooks/useInvoiceWords';

interface SendInvoiceSheetProps extends OpenInvoice {
  visible: boolean;
  onClose(): void;
}

export function SendInvoiceSheet({ invoice, billing, ...sheet }: SendInvoiceSheetProps) {
  const { t } = useTranslation();
  const { subjectOf } = useInvoiceWords();
  const markSent = useAction(() => billing.markSent(invoice).finally(sheet.onClose));
  return (
    <Sheet {...sheet} title={t('invoices.send')} subtitle={subjectOf(invoice)}>
      <Button
        label={t('invoices.markSent')}
        disabled={invoice.status !== 'draft'}
        busy={markSent.busy}
        onPress={markSent.run}
      />
    </Sheet>
  );
}
