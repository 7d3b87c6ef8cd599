import type { ChatAction } from '@vanclerk/core';
import type { Change, ChangeKind } from '../changes/change';
import type { Talk } from '../talk';
import { changesNothing, type Proposer } from './action';
import * as details from './details';
import * as jobs from './jobs';
import { line } from './lines';
import * as money from './money';

const PROPOSERS: { [Kind in ChangeKind]: Proposer<Kind> } = { ...details, ...jobs, ...money, line };

async function actionOf<Kind extends ChangeKind>(
  talk: Talk,
  change: Change<Kind>,
  earlier: readonly Change[],
): Promise<ChatAction> {
  const kind: ChangeKind = change.kind;
  const proposal = await PROPOSERS[change.kind](talk, change, earlier);
  const { title, detail = null, rows, warnings = [], opens, ...write } = proposal;
  const heading = talk.t(`replies.headings.${kind}`);
  if (opens.entity !== 'expenses') {
    talk.subject[opens.entity] = opens.recordId;
  }
  const card = { heading, title, detail, rows: rows.flatMap(one => one || []), warnings, opens };
  return { ...write, applied: false, card };
}

/** A card for each change that changes something. If a rule refuses one, there are none. */
export async function propose(talk: Talk, changes: readonly Change[]): Promise<ChatAction[]> {
  const actions: ChatAction[] = [];
  for (const [index, change] of changes.entries()) {
    actions.push(await actionOf(talk, change, changes.slice(0, index)));
  }
  return actions.filter(action => !changesNothing(action));
}
