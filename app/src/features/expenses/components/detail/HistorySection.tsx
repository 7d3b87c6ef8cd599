import { dateIn, PDF, sortBy, type Attachment, type Expense } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../../services/workspace';
import { Avatar, Row, Section, Text } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useTeam } from '../../../team';
import { useExpenseWords } from '../../hooks/useExpenseWords';

export function HistorySection({ expense, receipt }: { expense: Expense; receipt?: Attachment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { dateOf } = useExpenseWords();
  const { nameOf, firstNameOf } = useTeam();

  const entered = {
    kind: expense.confirmedBy ? 'confirmed' : 'entered',
    memberId: expense.confirmedBy ?? expense.createdBy,
    at: expense.createdAt,
    aspects: [],
  } as const;
  const added = (receipt ? [receipt] : []).map(({ mime, createdBy, createdAt }) => ({
    kind: mime === PDF ? ('addedPdf' as const) : ('addedPhoto' as const),
    memberId: createdBy,
    at: createdAt,
    aspects: [],
  }));
  const events = sortBy([...added, entered, ...expense.history], ({ at }) => at);

  return (
    <Section icon="time-outline" title={t('expenses.sections.history')}>
      {events.map(({ kind, memberId, at, aspects }, index) => {
        const date = dateIn(at, format.timeZone);
        const what = aspects.map(aspect => t(`expenses.history.aspects.${aspect}`)).join(', ');
        return (
          <Row key={index}>
            <Avatar name={nameOf(memberId)} size={28} />
            <Text grow>{t(`expenses.history.${kind}`, { name: firstNameOf(memberId), what })}</Text>
            <Text variant="small" tone="muted">
              {date === today ? format.time(at) : dateOf({ date })}
            </Text>
          </Row>
        );
      })}
    </Section>
  );
}
