import { useNavigation } from '@react-navigation/native';
import {
  awaitsBooking,
  dateIn,
  dayWindow,
  findOverlaps,
  isInvoiceOverdue,
  lacksTeam,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';
import type { IconName } from '../../../shared/components';
import { firstFew } from '../../../shared/lists';
import type { Tone } from '../../../theme';
import { useJobsToBill, useUnpaidInvoices } from '../../invoices';
import { openJobs, useJobWords } from '../../jobs';
import { useQuotesToSchedule } from '../../quotes';
import { useTeam } from '../../team';

export interface OfficeTask {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  open(): void;
}

/** What waits for the office, most pressing first. */
export function useOfficeTasks(): OfficeTask[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useBusiness();
  const { firstNameOf, isActive } = useTeam();
  const { windowOf } = useJobWords();
  const clients = useCollection('clients');
  const requests = useCollection('requests').where('status', 'new');
  const jobs = useCollection('jobs').listed(openJobs);
  const overdue = useUnpaidInvoices().filter(invoice => isInvoiceOverdue(invoice, today));
  const accepted = useQuotesToSchedule();
  const toBill = useJobsToBill() ?? [];

  const { overlaps, unassigned, unbooked } = useMemo(() => {
    const { start } = dayWindow(today, timeZone);
    return {
      overlaps: findOverlaps(jobs.filter(job => job.end && job.end > start)),
      unassigned: jobs.filter(job => lacksTeam(job, isActive)),
      unbooked: jobs.filter(awaitsBooking),
    };
  }, [jobs, isActive, today, timeZone]);
  const [overlap] = overlaps;
  const [nextQuote] = accepted;

  const tasks: (OfficeTask | false | undefined)[] = [
    overlap && {
      icon: 'warning-outline',
      tone: 'red',
      title: t('today.office.overlaps', { count: overlaps.length }),
      subtitle: `${firstNameOf(overlap.memberId)} · ${windowOf(overlap)}`,
      open: () =>
        navigation.navigate('Tabs', {
          screen: 'Schedule',
          params: { date: dateIn(overlap.start, timeZone) },
        }),
    },
    unassigned.length > 0 && {
      icon: 'person-add-outline',
      tone: 'amber',
      title: t('today.office.unassigned', { count: unassigned.length }),
      subtitle: firstFew(unassigned, job => job.title),
      open: () => navigation.navigate('Jobs', { filter: 'unassigned' }),
    },
    requests.length > 0 && {
      icon: 'chatbox-outline',
      tone: 'sky',
      title: t('today.office.requests', { count: requests.length }),
      subtitle: firstFew(requests, request => clients.get(request.clientId)?.name),
      open: () => navigation.navigate('Requests'),
    },
    nextQuote && {
      icon: 'pricetag-outline',
      tone: 'green',
      title: t('today.office.accepted', { count: accepted.length }),
      subtitle: firstFew(accepted, quote => clients.get(quote.clientId)?.name),
      open: () => navigation.navigate('Quote', { id: nextQuote.id }),
    },
    unbooked.length > 0 && {
      icon: 'file-tray-outline',
      tone: 'slate',
      title: t('today.office.unbooked', { count: unbooked.length }),
      subtitle: firstFew(unbooked, job => job.title),
      open: () => navigation.navigate('Jobs', { filter: 'unscheduled' }),
    },
    toBill.length > 0 && {
      icon: 'checkmark-done-outline',
      tone: 'green',
      title: t('invoices.toBill.count', { count: toBill.length }),
      subtitle: firstFew(toBill, ({ job }) => job.title),
      open: () => navigation.navigate('Invoices', { sheet: 'toBill' }),
    },
    overdue.length > 0 && {
      icon: 'alarm-outline',
      tone: 'red',
      title: t('invoices.overdueCount', { count: overdue.length }),
      subtitle: firstFew(overdue, invoice => clients.get(invoice.clientId)?.name),
      open: () => navigation.navigate('Invoices', { filter: 'overdue' }),
    },
  ];
  return tasks.filter(task => !!task);
}
