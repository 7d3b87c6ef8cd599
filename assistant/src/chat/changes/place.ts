import type { Place } from '@vanclerk/core';
import { clientNameOf } from '../captions';
import { bestAmong, isPlainly } from '../find/mentions';
import { clientMentions, pickClient, possibleClients } from '../find/people';
import { pickOne } from '../find/pick';
import { askForText } from '../question';
import type { Span } from '../scan/span';
import { is, names, touches, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Command } from '../understand/command';
import type { Known } from '../world/records';

/** The client of a new record, and the words that name them. Free text may name others later. */
export function clientOf(talk: Talk, { span, about }: Command) {
  const head = span.before(span.colon);
  const addressed = possibleClients(talk, head).find(({ tokens }) =>
    is(head.previous(tokens[0]), 'for', 'title'),
  );
  const mention = addressed ?? clientMentions(talk, head)[0] ?? clientMentions(talk, span)[0];
  const words: Token[] = mention?.tokens ?? [];
  const initials = span.tokens.filter(
    token =>
      token.key.length === 1 &&
      token.kind === 'word' &&
      words.some(
        word =>
          (Math.abs(word.from - token.to) <= 1 && token.key === 'o') ||
          (token.from - word.to === 1 && token.key === 's') ||
          touches(word, token),
      ),
  );
  const isNew = talk.newClient && !mention;
  const client = pickClient(
    talk,
    mention ? span.of(words) : about === span || isNew ? head : about,
  );
  return { client, words: [...words, ...initials] };
}

/** Of several sites, the one that is named or that of the job on screen. Otherwise it asks. */
function pickSite(talk: Talk, sites: Known['sites'][], span: Span) {
  const { world, jobId } = talk;
  const about = span.only(token => isPlainly(token, 'sites') || names(token, 'clients'));
  const onScreen = sites.filter(({ id }) => id === world.jobs.get(jobId)?.siteId);
  return pickOne(talk, 'sites', about, {
    find(words) {
      const named = words === about ? words.only(token => isPlainly(token, 'sites')) : words;
      return (
        [bestAmong(world, 'sites', sites, named.tokens), onScreen].find(found => found[0]) ?? sites
      );
    },
  });
}

/** Where the work is. */
export function placeOf(talk: Talk, clientId: string, span: Span): Place {
  const { world, newClient } = talk;
  const sites =
    clientId === newClient?.client.id ? newClient.sites : world.sites.ofClients([{ id: clientId }]);
  const site = sites[1] ? pickSite(talk, sites, span) : sites[0];
  if (site) {
    return { clientId, siteId: site.id };
  }
  const address = askForText(talk, 'address', span, clientNameOf(talk, clientId));
  return { clientId, site: { id: talk.newId(), address } };
}
