import { joinFacts, splitAddress } from '@vanclerk/core';
import { LOGO } from './logo';
import { CAPTION, INK, paragraphsOf, type Pages, type Span } from './pages';
import type { Paper } from './paper';

const FACTS_WIDTH = 190;
const GUTTER = 20;
const MOST_ADDRESS_LINES = 6;

const STAMPS = {
  draft: { fill: '#fef3c7', color: '#92400e' },
  paid: { fill: '#d1fae5', color: '#065f46' },
  void: { fill: '#fee2e2', color: '#991b1b' },
};

/** As it was typed if that was in lines; otherwise the street over the rest. */
function addressLines(address: string | null): string[] {
  const typed = paragraphsOf(address ?? '');
  if (typed.length > 1 && typed.length <= MOST_ADDRESS_LINES) {
    return typed;
  }
  const { street, rest } = splitAddress(address ?? '');
  return [street, rest];
}

function writeLines(pages: Pages, span: Span, lines: (string | null)[], color = INK.text): void {
  for (const text of lines) {
    if (text) {
      pages.write({ ...span, text, color });
    }
  }
}

const taxNumberOf = ({ t }: Paper, { taxNumber }: Paper['client']) =>
  taxNumber && t('pdf.taxNumber', { number: taxNumber });

function drawSender(pages: Pages, paper: Paper, logo?: Buffer): void {
  const { business } = paper;
  const span = { x: 0, width: pages.width - FACTS_WIDTH - GUTTER };
  if (logo) {
    pages.pdf.image(logo, pages.left, pages.y, {
      fit: [LOGO.width, LOGO.height],
      valign: 'center',
    });
    pages.y += LOGO.height + 10;
  }
  pages.write({ ...span, text: business.name, size: logo ? 12 : 17, bold: true });
  pages.y += 2;
  const contact = joinFacts([business.phone, business.email]);
  const lines = [...addressLines(business.address), contact, taxNumberOf(paper, business)];
  writeLines(pages, span, lines, INK.muted);
}

function drawTitle(pages: Pages, { t, kind, number, stamp, facts }: Paper): void {
  const span = { ...pages.atRight(FACTS_WIDTH), align: 'right' } as const;
  pages.write({ ...span, text: kind, size: 26, bold: true });
  pages.write({ ...span, text: number, size: 12, color: INK.muted });
  if (stamp) {
    const { fill, color } = STAMPS[stamp];
    const text = t(`pdf.stamps.${stamp}`);
    const badge = pages.atRight(pages.widthOf(text, { bold: true }) + 20);
    pages.y += 4;
    pages.band(badge, fill, 3, { ...badge, text, color, bold: true, align: 'center' });
  }
  pages.y += 12;
  for (const [label, value] of facts) {
    const width = pages.widthOf(label);
    pages.write(
      { x: span.x, width, text: label, color: INK.muted },
      { ...pages.atRight(FACTS_WIDTH - width - 8), text: value, align: 'right' },
    );
    pages.y += 1;
  }
}

function drawRecipient(pages: Pages, paper: Paper): void {
  const { t, client, siteAddress } = paper;
  const left = { x: 0, width: pages.width - FACTS_WIDTH - GUTTER };
  const right = pages.atRight(FACTS_WIDTH);
  pages.columns(
    () => {
      pages.write({ ...left, ...CAPTION, text: t('pdf.client') });
      pages.y += 2;
      pages.write({ ...left, text: client.name, size: 11, bold: true });
      writeLines(pages, left, [...addressLines(client.address), taxNumberOf(paper, client)]);
    },
    () => {
      if (siteAddress) {
        pages.write({ ...right, ...CAPTION, text: t('pdf.site') });
        pages.y += 2;
        writeLines(pages, right, addressLines(siteAddress));
      }
    },
  );
}

/** All that comes before the lines. */
export function drawHeading(pages: Pages, paper: Paper, logo?: Buffer): void {
  const { width } = pages;
  pages.columns(
    () => drawSender(pages, paper, logo),
    () => drawTitle(pages, paper),
  );
  pages.rule(pages.y + 12);
  pages.y += 28;
  drawRecipient(pages, paper);
  pages.y += 18;
  if (paper.warning) {
    const { fill, color } = STAMPS.void;
    const words = { x: 10, width: width - 20, text: paper.warning, color, bold: true };
    pages.band({ x: 0, width }, fill, 8, words);
    pages.y += 16;
  }
  if (paper.subject) {
    pages.write({ x: 0, width, text: paper.subject, size: 13, bold: true });
    pages.y += 8;
  }
}
