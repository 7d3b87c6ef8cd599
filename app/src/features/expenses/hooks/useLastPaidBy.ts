import { useCollection } from '../../../services/workspace';
import { paidExpensesByMember } from '../indexes';

/** How the member's latest receipt was paid. It comes from the records, so it holds on every device. */
export const useLastPaidBy = (memberId: string) =>
  useCollection('expenses').listed(paidExpensesByMember, memberId)[0]?.paidBy ?? 'business';
