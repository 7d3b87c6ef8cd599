import { createFormat, notFound, translator, type Checkout } from '@vanclerk/core';
import escape from 'escape-html';
import { openBusiness, type BusinessContext } from '../../records/context';
import type { Routes } from '../../records/feature';
import { idParamsSchema } from '../../records/routes';
import { invoices } from '../invoices/model';
import { checkouts, type CheckoutRow } from './model';
import { queueCheck } from './watch';

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f9fafb;
         font: 16px/1.5 system-ui, sans-serif; color: #1f2937; text-align: center }
  main { box-sizing: border-box; width: min(400px, 100vw - 32px); padding: 32px 24px; background: #fff;
         border: 1px solid #e6e6e6; border-radius: 16px; overflow-wrap: anywhere }
  svg { width: 32px; padding: 16px; border-radius: 50%; fill: none; stroke: currentColor;
        stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round }
  h1 { margin: 12px 0 4px; font-size: 22px }
  p { margin: 0; color: #4b5563 }
  strong { display: block; margin-top: 24px; padding-top: 20px; border-top: 1px solid #e6e6e6; font-size: 28px }`;

const DONE = { colours: 'background: #d1fae5; color: #065f46', path: 'M5 13l5 5 9-11' };
const WAITING = { colours: 'background: #e0f2fe; color: #075985', path: 'M11 4v9l6 4' };
const FAILED = { colours: 'background: #fef2f2; color: #991b1b', path: 'M6 6l12 12M18 6L6 18' };

const LOOKS: Record<Checkout['state'], typeof DONE & { reloadSeconds?: number }> = {
  paid: DONE,
  open: { ...WAITING, reloadSeconds: 1 },
  unconfirmed: { ...WAITING, reloadSeconds: 60 },
  declined: FAILED,
  expired: FAILED,
  cancelled: FAILED,
};

async function pageOf(
  { store, business }: BusinessContext,
  checkout: CheckoutRow,
): Promise<string> {
  const { number, particulars } = await store.get(invoices, checkout.invoiceId);
  const language = particulars?.language ?? business.locale;
  const t = translator(language);
  const { colours, path, reloadSeconds } = LOOKS[checkout.state];
  const title = escape(t(`cards.returned.${checkout.state}.title`));
  return `<!doctype html><html lang="${language}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    ${reloadSeconds ? `<meta http-equiv="refresh" content="${reloadSeconds}">` : ''}
    <title>${title}</title><style>${STYLE}</style>
    <main>
      <svg viewBox="0 0 24 24" style="${colours}" aria-hidden="true"><path d="${path}"/></svg>
      <h1>${title}</h1>
      <p>${escape(t(`cards.returned.${checkout.state}.message`))}</p>
      <strong>${escape(createFormat({ ...business, language }).money(checkout.amountMinor))}</strong>
      <p>${escape(t('invoices.numbered', { number: number ?? '' }))}<br>${escape(business.name)}</p>
    </main>`;
}

/** Where the gateway sends the client afterwards. Whatever it puts in the query is ignored. */
export const returnPage: Routes = async app => {
  const { services } = app;
  const schema = { hide: true, params: idParamsSchema };
  app.get('/checkouts/:id', { schema }, async ({ params: { id } }, reply) => {
    const checkout = await services.database.findOne(checkouts, { id });
    if (!checkout) {
      throw notFound();
    }
    if (checkout.sealedKey) {
      await queueCheck(services.database, checkout);
    }
    const page = await pageOf(await openBusiness(services, checkout.businessId), checkout);
    return reply.type('text/html; charset=utf-8').send(page);
  });
};
