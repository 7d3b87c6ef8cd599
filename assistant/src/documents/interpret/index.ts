import { EMPTY_DRAFT_FIELDS, type Reading } from '@vanclerk/core';
import type { ReadingContext } from '../reader';
import type { Transcript } from '../transcript';
import { findCandidates, type Findings } from './candidates';
import { readFacturX } from './candidates/facturX';
import { fieldsAndEvidenceOf, type Choices } from './choice/choice';
import { plainTypeOf } from './choice/docType';
import { withEmbedded } from './choice/embedded';
import { choosePurchase } from './choice/purchase';
import { chooseWorkOrder } from './choice/workOrder';
import { rowsOf } from './layout/rows';

function chooseFields(findings: Findings, embeddedXml: string | null): Choices {
  if (findings.context.docType === 'work_order') {
    return chooseWorkOrder(findings);
  }
  const read = choosePurchase(findings);
  const stated = embeddedXml && readFacturX(embeddedXml);
  return stated ? withEmbedded(read, stated, findings) : read;
}

const addsUp = ({ amountMinor: total, netMinor: net, taxMinor: tax }: Choices) =>
  !!(total?.spans.length && tax?.spans.length && net && (net.spans.length || tax.addsUp)) &&
  net.value + tax.value === total.value;

/** Makes a draft's fields from a document's words: rows, then candidates, evidence and a choice. */
export function interpret(transcript: Transcript, context: ReadingContext): Reading {
  const findings = findCandidates(rowsOf(transcript), context);
  const choices = chooseFields(findings, transcript.embeddedXml);
  const { fields, evidence } = fieldsAndEvidenceOf(choices);
  const plainType = plainTypeOf(findings, choices) ?? context.docType;
  return {
    fields: { ...EMPTY_DRAFT_FIELDS, ...fields },
    evidence,
    addsUp: addsUp(choices),
    suggestedDocType: plainType === context.docType ? null : plainType,
    pageTurns: transcript.pages.map(page => page.turns),
    text: findings.text,
  };
}
