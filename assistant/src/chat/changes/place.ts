import { sortBy, type Place } from '@vanclerk/core';
import { bestAmong, isPlainly } from '../find/mentions';
import { clientMentions, pickClient, possibleClients } from '../find/people';
import { askForText } from '../question';
import type { Span } from '../scan/span';
import { is, isMark, touches, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Command } from '../understand/command';
import type { Known } from '../world/records';

/** The client of a new record, and the words that name them. Free text may name others later. */
export function clientOf(talk: Talk, { span, about }: Command) {
  const head = span.before(span.tokens.find(token => isMark(token, ':')));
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

/** Where the work is. Of several sites it takes the one named, or else the one last worked at, and says so. */
export function placeOf(talk: Talk, client: Pick<Known['clients'], 'id' | 'name'>, span: Span) {
  const { world, newClient } = talk;
  const sites =
    client.id === newClient?.client.id ? newClient.sites : world.sites.ofClients([client]);
  const words = span.tokens.filter(token => isPlainly(token, 'sites'));
  const [named, another] = sites[1] ? bestAmong(world, 'sites', sites, words) : sites;
  const [latest] = sortBy(world.jobs.ofClients([client]), job => job.start ?? '', 'descending');
  const siteId = named?.id ?? latest?.siteId ?? sites[0]?.id;
  const place: Place = siteId
    ? { clientId: client.id, siteId }
    : {
        clientId: client.id,
        site: { id: talk.newId(), address: askForText(talk, 'address', span, client.name) },
      };
  return { place, isSiteAssumed: sites.length > 1 && (!named || another !== undefined) };
}
