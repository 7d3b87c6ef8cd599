import type { Span } from '../scan/span';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { bestNamed, prefer } from './mentions';
import { clientsNamed, impliedClient } from './people';
import { meansAnother, pickOne } from './pick';

type Paper = 'quotes' | 'invoices';

/** The quotes or invoices named by their number, or by their client. */
export function papersNamed<Name extends Paper>(talk: Talk, name: Name, span: Span): Known[Name][] {
  return span.names(name)
    ? bestNamed(talk.world, name, span.tokens)
    : talk.world[name].ofClients(clientsNamed(talk, span));
}

export function impliedPapers<Name extends Paper>(talk: Talk, name: Name): Known[Name][] {
  const discussed = talk.world[name].get(talk.memory?.subject?.[name]);
  const client = impliedClient(talk);
  return discussed ? [discussed] : talk.world[name].ofClients(client ? [client] : []);
}

export function pickPaper<Name extends Paper>(
  talk: Talk,
  name: Name,
  about: Span,
  suits: (paper: Known[Name]) => boolean,
): Known[Name] {
  return pickOne(talk, name, about, {
    likely: () => talk.world[name].all().filter(suits).reverse(),
    find(span) {
      const named = papersNamed(talk, name, span);
      const isUnnamed =
        !named[0] && span === about && !meansAnother(talk, span) && !span.names('clients');
      const papers = isUnnamed ? impliedPapers(talk, name) : named;
      return prefer(
        prefer(papers, paper => !('status' in paper && paper.status === 'void')),
        suits,
      );
    },
  });
}
