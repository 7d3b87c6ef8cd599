import { buffer } from 'node:stream/consumers';
import type { BusinessContext } from '../../records/context';
import { drawClosing, drawFooters, drawTotals, heightOfTotals } from './ending';
import { drawHeading } from './heading';
import { readLogo } from './logo';
import { Pages } from './pages';
import { oneLine, titleOf, type Paper } from './paper';
import { drawTable } from './table';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The same paper always gives the same bytes. */
export async function renderPdf(context: BusinessContext, paper: Paper): Promise<Buffer> {
  const logo = await readLogo(context, paper.logoAttachmentId);
  const pages = new Pages({
    size: LETTER_COUNTRIES.includes(paper.format.country) ? 'LETTER' : 'A4',
    lang: paper.format.language,
    displayTitle: true,
    info: {
      Title: titleOf(paper),
      Author: oneLine(paper.business.name),
      Creator: 'Vanclerk',
      CreationDate: new Date(`${paper.date}T12:00:00Z`),
    },
  });
  drawHeading(pages, paper, logo);
  await drawTable(pages, paper, heightOfTotals(paper));
  drawTotals(pages, paper);
  drawClosing(pages, paper);
  drawFooters(pages, paper);
  pages.pdf.end();
  return buffer(pages.pdf);
}
