import { reportsNewCaller } from '../changes/caller';
import { jobsNamed, namesSubject } from '../find/jobs';
import type { Span } from '../scan/span';
import type { Talk } from '../talk';
import { forEachSubject, refuseOverlong } from './clauses';
import type { Command } from './command';
import { isTakenBack } from './mood';
import { findNote } from './note';
import { reportsCall } from './openIntents';
import { passagesOf } from './passages';
import { reread } from './rereadings';

/** In "20 minutes here and 10 there, so put half an hour" the first figures only explain the order. */
function isExplanation({ intent, span, about }: Command, later: Command): boolean {
  const isSameJob =
    about === later.about || !(about.names('clients') || later.about.names('clients'));
  const isSummedUp =
    later.span.has('total') ||
    (later.span.has('put') && !span.has('put', 'add') && !later.span.has('more', 'also'));
  return intent === 'addLabour' && later.intent === intent && isSameJob && isSummedUp;
}

/** The words that say which record. A title in another language counts where nothing else does. */
function subjectOf(talk: Talk, span: Span, neighbours: Span[]): Span {
  const candidates = [span, ...neighbours];
  return (
    candidates.find(words => namesSubject(talk, words)) ??
    candidates.find(words => !talk.jobId && words.names('jobs') && jobsNamed(talk, words)[0]) ??
    span
  );
}

/** The commands in a message, in its own order. */
export function understand(talk: Talk, message: Span): { commands: Command[]; isDenied: boolean } {
  const { note, earlier = message } = findNote(talk, message) ?? {};
  refuseOverlong(earlier);
  if (isTakenBack(earlier)) {
    return { commands: [], isDenied: true };
  }
  if (!note && reportsNewCaller(talk, message)) {
    return { commands: [{ intent: 'newCaller', span: message, about: message }], isDenied: false };
  }
  const passages = passagesOf(talk, reread(earlier));
  const [only, another] = passages;
  if (only && !another && !only.intents[0] && !note && reportsCall(only.span)) {
    return {
      commands: [{ intent: 'newRequest', span: only.span, about: only.span }],
      isDenied: false,
    };
  }
  const spans = passages.map(({ span }) => span);
  const commands = passages.flatMap(({ span: whole, intents, open, isDenied }, index) => {
    const neighbours = [
      ...spans.slice(0, index).reverse(),
      // In "all done, off to Price" it isn't Price's job that is done.
      ...spans.slice(index + 1).filter(later => !later.has('enRoute')),
      ...(note ? [note.about] : []),
    ];
    return (isDenied ? [] : open ? [whole] : forEachSubject(talk, whole)).flatMap(span => {
      const isOnScreen = talk.jobId && span.has('this');
      const about = subjectOf(talk, span, isOnScreen ? [] : neighbours);
      return intents.map(intent => ({ intent, span, about }));
    });
  });
  return {
    commands: [...commands, ...(note ? [note] : [])].filter(
      (command, at) => !commands.slice(at + 1).some(later => isExplanation(command, later)),
    ),
    isDenied: passages.some(passage => passage.isDenied && passage.intents[0]),
  };
}
