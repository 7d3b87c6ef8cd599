import type { Findings } from '../candidates';
import { settleDays } from '../evidence/days';
import { weighIssuers } from '../evidence/issuer';
import { chooseCategory } from './category';
import type { Choices } from './choice';
import { chooseCurrency } from './currency';
import { chooseDueDate, chooseIssueDate } from './dates';
import { chooseName } from './name';
import { chooseLines } from './lines';
import { chooseMoney } from './money';
import { chooseNumber, chooseOrderReference } from './references';
import { choosePaid, chooseRefund } from './settlement';

/** The fields of a receipt or a supplier's invoice. */
export function choosePurchase(findings: Findings): Choices {
  const currency = chooseCurrency(findings);
  const code = currency?.value ?? findings.context.business.currency;
  const { choices: money, total } = chooseMoney(findings, code);
  const vendor = chooseName(weighIssuers(findings), findings.rows);
  const days = settleDays(findings);
  const date = chooseIssueDate(days, findings);
  const dueDate = chooseDueDate(days, findings, date?.value);
  return {
    ...money,
    currency,
    vendor,
    date,
    dueDate,
    number: chooseNumber(findings),
    orderReference: chooseOrderReference(findings),
    isRefund: chooseRefund(findings, total),
    isPaid: choosePaid(findings, total, !!dueDate),
    category: chooseCategory(findings, vendor?.value),
    lines: chooseLines(findings, code),
  };
}
