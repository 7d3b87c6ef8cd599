import {
  createFormat,
  joinFilled,
  translator,
  type CalendarDate,
  type Particulars,
  type Quote,
  type Region,
} from '@vanclerk/core';
import { fileNameOf } from '../exports/fileName';

export type Fact = [label: string, value: string];

/** The client's language, with the business's way of writing numbers and dates. */
export const wordsFor = (region: Region) => ({
  t: translator(region.language),
  format: createFormat(region),
});

/** All that a quote or an invoice tells the client, on its PDF and in its email. */
export interface Paper
  extends
    ReturnType<typeof wordsFor>,
    Pick<Particulars, 'business' | 'client' | 'logoAttachmentId' | 'taxWording'> {
  /** "Invoice" */
  kind: string;
  number: string;
  date: CalendarDate;
  stamp: 'draft' | 'paid' | 'void' | null;
  /** What the reader must not miss, such as that another invoice has replaced this one. */
  warning: string | null;
  subject: string | null;
  siteAddress: string | null;
  facts: Fact[];
  priced: Pick<Quote, 'lines' | 'taxRate' | 'subtotalMinor' | 'taxMinor' | 'totalMinor'>;
  /** What follows the total: what is paid, and what is left. */
  settlement: Fact[];
  /** One sentence with the amount and the date that matter. */
  summary: string;
  closing: { title: string; text: string } | null;
}

export const oneLine = (text: string) => text.replace(/\s*[\p{Cc}\u2028\u2029]\s*/gu, ' ');

export const titleOf = ({ kind, number }: Paper) => `${kind} ${number}`;

export const pdfNameOf = (paper: Paper) =>
  `${joinFilled([titleOf(paper), paper.business.name].map(fileNameOf), '_')}.pdf`;

export const knownFacts = (facts: [label: string, value: string | null][]) =>
  facts.filter((fact): fact is Fact => Boolean(fact[1]));
