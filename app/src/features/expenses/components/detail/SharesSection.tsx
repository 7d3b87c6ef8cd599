import { useNavigation } from '@react-navigation/native';
import { markupOf, priceOfShare, sharesOf, type Expense, type ExpenseShare } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCan, useCollection } from '../../../../services/workspace';
import { IconTile, KeyValue, ListRow, Row, Section, Stack } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useJobWords } from '../../../jobs';
import { ShareBadge } from '../ShareBadge';

/** The jobs that an expense falls to, and what their clients are charged. */
export function SharesSection({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const shares = sharesOf(expense);
  const [only] = shares.length === 1 ? shares : [];
  if (only?.jobId === null) {
    return null;
  }
  return (
    <Section
      icon="briefcase-outline"
      gap="md"
      title={t('expenses.sections.job')}
      trailing={only && <ShareBadge share={only} />}
    >
      {shares.map(share => (
        <Share key={share.jobId} expense={expense} share={share} isSplit={!only} />
      ))}
    </Section>
  );
}

function Share({
  expense,
  share,
  isSplit,
}: {
  expense: Expense;
  share: ExpenseShare;
  isSplit: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const business = useBusiness();
  const seesMarkup = useCan('margins.manage');
  const job = useCollection('jobs').get(share.jobId);
  const { numberOf, clientOf } = useJobWords();
  return (
    <Stack>
      <ListRow
        leading={
          <IconTile
            icon={share.jobId ? 'briefcase-outline' : 'cube-outline'}
            tone={job ? 'orange' : 'slate'}
            size={40}
          />
        }
        title={
          job?.title ?? t(share.jobId ? 'expenses.job.setByOffice' : 'expenses.overview.overheads')
        }
        subtitle={job && `${numberOf(job)} · ${clientOf(job)}`}
        trailing={isSplit && format.money(share.amountMinor)}
        onPress={job && (() => navigation.navigate('Job', { id: job.id }))}
      >
        {isSplit && share.jobId ? (
          <Row>
            <ShareBadge share={share} />
          </Row>
        ) : null}
      </ListRow>
      {seesMarkup && share.billing === 'billable' && (
        <KeyValue
          label={t(
            business.reclaimsTax ? 'expenses.billing.priceOnNet' : 'expenses.billing.priceOnCost',
            {
              markup: format.percent(markupOf(expense, business)),
            },
          )}
          value={format.money(priceOfShare(share, expense, business))}
        />
      )}
    </Stack>
  );
}
