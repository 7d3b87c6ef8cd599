import { LIMITS } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { sheetOf } from '../candidates/sheet';
import { weighClients } from '../evidence/client';
import { weighSites } from '../evidence/site';
import { weighWantedDays } from '../evidence/wanted';
import { isAmong } from '../layout/span';
import { withLettersMended } from '../words/misreads';
import { clipped } from '../words/spelling';
import { asName } from './casing';
import { choose, type Bar, type Choices } from './choice';
import { chooseContact } from './contact';
import { chooseDay } from './dates';
import { chooseName } from './name';
import { chooseNumber } from './references';
import { chooseWork } from './work';

const SITE: Bar = { taken: 0.5, sure: 5 };
const WANTED: Bar = { taken: 2, sure: 4 };

export function chooseWorkOrder(findings: Findings): Choices {
  const sheet = sheetOf(findings);
  const clientName = chooseName(weighClients(findings, sheet), findings.rows);
  const sites = weighSites(findings, sheet, clientName?.value)
    .filter(
      (site, index, all) => !all.slice(0, index).some(better => isAmong(site.spans, better.spans)),
    )
    .map(site => ({
      ...site,
      value: clipped(asName(withLettersMended(site.value, site.spans)), LIMITS.nameLength),
    }));
  const address = choose(sites, SITE);
  const number = chooseNumber(findings);
  return {
    clientName,
    address,
    date: chooseDay(weighWantedDays(findings, sheet), WANTED),
    number,
    ...chooseContact(findings, sheet),
    ...chooseWork(
      findings,
      sheet,
      [clientName, address, number].flatMap(choice => choice?.spans ?? []),
    ),
  };
}
