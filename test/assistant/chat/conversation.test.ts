import { examplesFor } from '@vanclerk/assistant/chat';
import { LANGUAGES, translator } from '@vanclerk/core';
import { expect, test } from 'vitest';
import { chatAs, idOf } from './business';

test.each([
  ['a tap', 'Pavel Novak', idOf('radiator')],
  ['a name', 'pavel', undefined],
  ['a title', 'the radiator', undefined],
  ['a position', 'the second one', undefined],
])('a name that fits two jobs is settled by %s', async (_, text, choice) => {
  const { say } = chatAs('priya');
  const asked = await say('cancel the novak job');
  expect(asked).toMatchObject({
    proposedActions: [],
    choices: [{ value: 'shower' }, { value: 'radiator' }],
  });
  expect((await say(text, choice)).deeds).toEqual([
    { do: 'set_job_status', job: 'radiator', status: 'cancelled' },
  ]);
});

test.each(LANGUAGES)(
  'missing values are asked for one by one, and every choice works (%s)',
  async language => {
    for (const [index, method] of ['cash', 'cheque', 'transfer'].entries()) {
      const { say } = chatAs('dana', { language });
      const [amount] = (await say('record a payment from fenwick')).choices;
      const { label, value } = (await say(amount.label, amount.value)).choices[index];
      expect((await say(label, value)).deeds).toMatchObject([{ amountMinor: 14400, method }]);
    }
  },
);

test.each([
  ['job', '71 Orchard Way', idOf('fenwick site 1')],
  ['request', 'orchard way', undefined],
  ['job', 'the second', undefined],
])(
  'a new %s for a client with two sites asks where, and "%s" answers',
  async (kind, text, choice) => {
    const { say } = chatAs('priya');
    expect(await say(`new ${kind} for fenwick: blocked drain`)).toMatchObject({
      proposedActions: [],
      choices: [{ label: '5 Canal Wharf' }, { label: '71 Orchard Way' }],
    });
    expect((await say(text, choice)).proposedActions).toMatchObject([
      { patch: { siteId: 'fenwick site 1' } },
    ]);
  },
);

test.each([
  ['named', 'new job for fenwick at orchard way: blocked drain', undefined, 1],
  ['that of the job on screen', 'new job for fenwick: blocked drain', 'stopcock', 0],
  ['the quote’s', 'fenwick accepted the quote, book it for friday 9am', undefined, 1],
])('the site isn’t asked for if it is %s', async (_, text, onScreen, site) => {
  const { proposedActions } = await chatAs('priya', { onScreen }).say(text);
  expect(proposedActions.at(-1).patch.siteId).toBe(`fenwick site ${site}`);
});

test('a job that a message reopens can still be moved after a question', async () => {
  const { say } = chatAs('dana');
  await say('reopen the stopcock job and move it');
  expect((await say('friday 9am')).deeds).toMatchObject([
    { start: '2026-10-16T09:00' },
    { status: 'in_progress' },
  ]);
});

test.each(['pasa la ducha al viernes que hoy no puede', 'put kwame on the okafor job'])(
  '"%s" gets neither a calendar’s refusal nor the job’s details',
  async text => {
    const reply = await chatAs('priya').say(text);
    expect(reply.text).not.toMatch(/calendar|In progress/);
  },
);

test('a new order, or "never mind", leaves the question behind', async () => {
  const { say } = chatAs('priya');
  await say('add labour to okafor');
  expect((await say('cancel anna novak')).deeds).toMatchObject([
    { job: 'shower', status: 'cancelled' },
  ]);
  await say('add a note to okafor');
  expect(await say('never mind')).toMatchObject({ text: 'All right, nothing changes.', deeds: [] });
});

test('"this job" is on screen, and "it" was just discussed', async () => {
  const { say } = chatAs('priya', { onScreen: 'boiler' });
  await say('when is the radiator?');
  expect((await say('give it to tess')).deeds).toMatchObject([{ job: 'radiator' }]);
  expect((await say('add 1 hour to this job')).deeds).toMatchObject([{ job: 'boiler' }]);
});

test('a name that the member can’t see doesn’t fall to the job on screen', async () => {
  const reply = await chatAs('tess', { onScreen: 'boiler' }).say('add 2 hours to fenwick');
  expect(reply.proposedActions).toEqual([]);
  expect(reply.choices.map(({ value }) => value)).toEqual(['boiler', 'shower']);
});

test.each([
  ['tess', "what's on tomorrow", '1 job', ['shower']],
  ['priya', 'welche aufträge haben keinen termin', '1 job', ['roof']],
  ['dana', 'qui nous doit de l’argent ?', '£144.00', ['invoice']],
  ['dana', 'fuel last month', '£95.50', []],
  ['tess', 'fuel last month', '£70.00', []],
  ['tess', 'cuántos sifones quedan', '10 in stock', ['trap']],
  ['tess', "what's okafor's number", '0113 496 0100', ['okafor']],
  ['tess', 'who owes us', 'Your role doesn’t allow this.', []],
])('%s asks: %s', async (member, question, words, links) => {
  const reply = await chatAs(member).say(question);
  expect(reply.text).toContain(words);
  expect(reply.links.map(({ recordId }) => recordId)).toEqual(links);
});

test('a technician isn’t told what a part costs', async () => {
  const question = 'what does a bottle trap cost us?';
  expect((await chatAs('dana').say(question)).text).toContain('3.33');
  expect(JSON.stringify(await chatAs('tess').say(question))).not.toContain('3.33');
});

test('the world follows its records', async () => {
  const { say, world } = chatAs('dana');
  world.clients.put([{ ...world.clients.get(idOf('okafor'))!, name: 'Ada Whitlock' }]);
  expect((await say('2 hours at okafor')).deeds).toEqual([]);
  expect((await say('add 2 hours at whitlock')).deeds).toMatchObject([{ job: 'boiler' }]);
  world.jobs.drop([idOf('boiler')]);
  expect((await say('add 2 hours at whitlock')).deeds).toEqual([]);
});

test.each(LANGUAGES)('it understands each of its own examples (%s)', async language => {
  const t = translator(language);
  const failures = [
    t('replies.notUnderstood'),
    t('replies.leftAlone'),
    t('errors.forbidden'),
    t('replies.noMatch'),
  ];
  for (const member of ['dana', 'priya', 'tess']) {
    for (const onScreen of [undefined, 'boiler']) {
      const chat = () => chatAs(member, { language, onScreen });
      const { text, choices } = await chat().say('zzyzx');
      expect(text).toBe(t('replies.notUnderstood'));
      expect(choices.map(({ label }) => label)).toEqual(examplesFor(chat()));
      for (const { label, value } of choices) {
        expect(failures, label).not.toContain((await chat().say(label, value)).text);
      }
    }
  }
});
