import { awaitsPayment, balanceOf, type Invoice } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Column } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { ListScreen } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { ClientCell } from '../../clients';
import { InvoiceBadge } from '../components/InvoiceBadge';
import { InvoiceRow } from '../components/InvoiceRow';
import { JobSheets } from '../components/JobSheets';
import { OwedByAgeCard, OwedCard } from '../components/OwedCards';
import { ToBillCard } from '../components/ToBillCard';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { useInvoiceWords } from '../hooks/useInvoiceWords';
import { useJobsToBill } from '../hooks/useJobsToBill';

function useColumns(): Column<Invoice>[] {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { numberOf, clientOf, jobOf, shortDate } = useInvoiceWords();
  const amount = { width: 104, align: 'right' } as const;
  return [
    { title: t('invoices.invoice'), render: numberOf, width: 90, strong: true },
    { title: t('clients.client'), render: one => <ClientCell name={clientOf(one)} />, flex: 1 },
    { title: t('jobs.job'), render: one => jobOf(one)?.title, flex: 1 },
    {
      title: t('invoices.fields.dueDate'),
      render: one => one.issueDate && shortDate(one.dueDate),
      width: 110,
    },
    {
      title: t('invoices.fields.status'),
      render: one => <InvoiceBadge invoice={one} />,
      width: 120,
    },
    { title: t('lines.total'), render: one => money(one.totalMinor), ...amount },
    {
      title: t('invoices.fields.balance'),
      render: one => awaitsPayment(one) && money(balanceOf(one)),
      strong: true,
      ...amount,
    },
  ];
}

export function InvoicesScreen({ navigation, route: { params } }: ScreenProps<'Invoices'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const list = useInvoiceList();
  const toBill = useJobsToBill();
  const columns = useColumns();
  const showSheet = (sheet?: string) => navigation.setParams({ sheet });

  const owed = list.items.length > 0 && <OwedCard />;
  const ready = toBill && (owed || toBill.length > 0) && (
    <ToBillCard toBill={toBill} onShowAll={() => showSheet('toBill')} />
  );
  const header =
    isWide && owed ? (
      <View style={styles.cards}>
        <View style={styles.card}>{owed}</View>
        <View style={styles.wideCard}>
          <OwedByAgeCard />
        </View>
        <View style={styles.wideCard}>{ready}</View>
      </View>
    ) : (
      <>
        {owed}
        {ready}
      </>
    );

  return (
    <>
      <ListScreen<Invoice>
        {...list}
        title={t('navigation.sections.Invoices')}
        header={header}
        filter={params?.filter}
        onFilter={filter => navigation.setParams({ filter })}
        searchPlaceholder={t('invoices.search')}
        renderRow={invoice => <InvoiceRow invoice={invoice} />}
        columns={columns}
        onOpen={({ id }) => navigation.navigate('Invoice', { id })}
        add={{ label: t('invoices.new'), onPress: () => showSheet('new') }}
        empty={{
          icon: 'document-text-outline',
          title: t('invoices.empty.title'),
          message: t('invoices.empty.message'),
        }}
      />
      {toBill && <JobSheets open={params?.sheet} toBill={toBill} onClose={() => showSheet()} />}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.lg },
  card: { flex: 2 },
  wideCard: { flex: 3 },
});
