import type { Findings } from '../candidates';
import { workingsOf } from '../evidence/arithmetic';
import { weighTotals, type TotalCandidate } from '../evidence/total';
import { MOST_ALTERNATIVES, type Choices } from './choice';
import { minorUnits } from './currency';
import { chooseTax } from './tax';
import { doubtOfTotal } from './totalDoubt';

/** The total, and the net and tax that go with it. */
export function chooseMoney(
  findings: Findings,
  currency: string,
): { choices: Choices; total?: TotalCandidate } {
  const workings = workingsOf(findings);
  const [total, ...rivals] = weighTotals(findings, workings).filter(
    ({ score, value }) => score > 0 && minorUnits(value, currency) > 0,
  );
  if (!total) {
    return { choices: {} };
  }
  const optionOf = (candidate: TotalCandidate) => ({
    value: minorUnits(candidate.value, currency),
    spans: candidate.spans,
    addsUp: !!(candidate.signs.netPlusTax || candidate.signs.cashLessChange),
  });
  const doubt = doubtOfTotal(total, rivals, findings, workings);
  const [printed] = total.printings;
  const rereadings = [printed?.valueIfWhole, doubt && printed?.valueIfCounted].flatMap(value =>
    value ? { value: minorUnits(value, currency), spans: total.spans } : [],
  );
  const amountMinor = {
    ...optionOf(total),
    doubt,
    alternatives: [...rereadings, ...rivals.map(optionOf)].slice(0, MOST_ALTERNATIVES),
  };
  return { total, choices: { amountMinor, ...chooseTax(total, findings, currency) } };
}
