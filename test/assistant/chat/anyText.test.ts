import { chatMessageSchema, LANGUAGES, LIMITS } from '@vanclerk/core';
import { respond } from '@vanclerk/assistant/chat';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatAs } from './business';

const WORDS =
  `add move book cancel note quote invoice paid new job client part request cost price stock
  up back cash done not and to at for from this it okafor novak fenwick tess trap hose hours min days
  friday tomorrow march half € % x : , . ? - " 0 1 2 15 24 31 1.5 0.0001 1,250 99999999 1e9 9:30 25:61
  31/2 0.0. 9999-99-99 07700900123 a@b INV-31 Q-0 devis chez demain auf uhr halb mañana las constructor`.split(
    /\s+/,
  );

const sentence = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 9 })
  .map(words => words.join(' '));
const flood = sentence.map(text =>
  `${text} `.repeat(LIMITS.chatLength).slice(0, LIMITS.chatLength),
);
const anyText = fc.oneof(
  { weight: 20, arbitrary: sentence },
  { weight: 3, arbitrary: fc.string({ unit: 'binary', minLength: 1 }) },
  { weight: 1, arbitrary: flood },
);

const replySchema = chatMessageSchema.pick({
  text: true,
  proposedActions: true,
  choices: true,
  links: true,
});

test('any texts get well-formed replies, and a technician’s show nothing of others’ work', async () => {
  const conversations = [
    fc.constantFrom('dana', 'tess'),
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom(undefined, 'boiler'),
    fc.array(anyText, { minLength: 1, maxLength: 3 }),
  ] as const;
  await fc.assert(
    fc.asyncProperty(...conversations, async (member, language, onScreen, texts) => {
      const turn = chatAs(member, { language, onScreen });
      let remembered;
      for (const text of texts) {
        const { memory, ...reply } = await respond({ ...turn, text, memory: remembered });
        remembered = memory;
        expect(replySchema.parse(reply).text).not.toMatch(/^$|\{\{|replies\./);
        if (member === 'tess') {
          expect(JSON.stringify(reply)).not.toMatch(/Lettings|Pavel|INV-0031|Stopcock/);
        }
      }
    }),
    { numRuns: 150 },
  );
});
