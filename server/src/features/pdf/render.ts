import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { BusinessContext } from '../../records/context';
import { attachments } from '../attachments/model';
import { fileKey } from '../attachments/storage';
import { drawClosing, drawFooters, drawTotals, heightOfTotals } from './ending';
import { drawHeading, LOGO } from './heading';
import { Pages } from './pages';
import { oneLine, titleOf, type Paper } from './paper';
import { drawTable } from './table';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LOGO_PIXELS_A_POINT = 4;

/** A logo whose file is lost doesn't keep an invoice from going out. */
async function readLogo({ services, store }: BusinessContext, id: string | null) {
  const logo = id ? await store.findOne(attachments, { id }) : undefined;
  const bytes = logo && (await services.files.read(fileKey(logo.storageKey, 1, logo.mime)));
  if (!bytes) {
    return null;
  }
  return sharp(bytes)
    .resize(LOGO.width * LOGO_PIXELS_A_POINT, LOGO.height * LOGO_PIXELS_A_POINT, { fit: 'inside' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}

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
