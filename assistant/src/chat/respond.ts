import { explain, Refusal } from '@vanclerk/core';
import { answer } from './answers';
import { changesOf } from './changes';
import { askAboutLeftovers } from './check';
import { examplesFor } from './examples';
import { answerTo, isWithdrawal } from './followUp';
import { propose } from './proposals';
import { plainChoice, Question } from './question';
import type { Span } from './scan/span';
import { isUnknown } from './scan/token';
import { startTalk, type Talk } from './talk';
import type { ChatReply, ChatTurn } from './turn';
import { understand } from './understand';
import { refuseOverlong } from './understand/clauses';
import { isQuestion } from './understand/mood';

type Said = Partial<ChatReply> & { text: string };

function smallTalk(talk: Talk, message: Span): Said {
  if (message.has('thanks') && !message.some(token => token.names)) {
    return { text: talk.t('replies.welcome') };
  }
  const text = talk.t(message.has('greeting', 'help') ? 'replies.hello' : 'replies.notUnderstood');
  return { text, choices: examplesFor(talk).map(example => plainChoice(example)) };
}

async function interpret(talk: Talk, message: Span): Promise<Said> {
  if (talk.memory?.question && isWithdrawal(message)) {
    return { text: talk.t('replies.leftAlone') };
  }
  if (isQuestion(message)) {
    refuseOverlong(message);
    return (await answer(talk, message)) ?? smallTalk(talk, message);
  }
  const { commands, isDenied } = understand(talk, message);
  if (commands.length > 0) {
    const changes = await changesOf(talk, commands);
    askAboutLeftovers(talk, commands, changes);
    const proposedActions = await propose(talk, changes);
    const count = proposedActions.length;
    return {
      text: talk.t(count ? 'replies.check' : 'replies.alreadySo', { count }),
      proposedActions,
    };
  }
  if (isDenied) {
    return { text: talk.t('replies.leftAlone') };
  }
  // A few bare words, such as "fuel last month", ask too.
  const isTerse =
    (message.tokens.filter(isUnknown).length < 2 || message.has('owed', 'overdue')) &&
    !message.has('greeting', 'thanks', 'put', 'add');
  return (isTerse ? await answer(talk, message) : undefined) ?? smallTalk(talk, message);
}

/** A question back or a refusal is a reply like any other. */
function replyTo(interruption: unknown, talk: Talk): Said {
  if (interruption instanceof Question) {
    const { slot, takesText, choices } = interruption;
    const question = {
      message: talk.text,
      answers: talk.answers,
      slot,
      takesText,
      choices: choices.map(({ value }) => value),
    };
    return {
      text: interruption.message,
      choices,
      memory: { subject: talk.memory?.subject, question },
    };
  }
  if (interruption instanceof Refusal) {
    const [problem = interruption.problem] = Object.values(interruption.details.fields ?? {});
    return { text: explain(problem, talk.t, talk.format) };
  }
  throw interruption;
}

/** Replies to one message. It writes nothing: a change is only ever proposed. */
export async function respond(turn: ChatTurn): Promise<ChatReply> {
  const talk = startTalk(turn);
  const typed = talk.scan(turn.text);
  const open = turn.memory?.question;
  const given = open && answerTo(talk, open, typed);
  if (open && given) {
    talk.answers = { ...open.answers, [open.slot]: given };
    talk.text = open.message;
  }
  const said = await interpret(talk, given ? talk.scan(talk.text) : typed).catch(interruption =>
    replyTo(interruption, talk),
  );
  const subject = Object.keys(talk.subject).length > 0 ? talk.subject : turn.memory?.subject;
  return { proposedActions: [], choices: [], links: [], memory: { subject }, ...said };
}
