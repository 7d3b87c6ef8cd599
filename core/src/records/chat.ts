import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';

/** The collections whose records have a screen to link to. */
export const LINKED_ENTITIES = [
  'jobs',
  'clients',
  'requests',
  'quotes',
  'invoices',
  'parts',
  'expenses',
] as const;

const ACTION_ENTITIES = [...LINKED_ENTITIES, 'jobLines', 'jobNotes', 'payments'] as const;

const recordRefSchema = z.strictObject({ entity: z.enum(LINKED_ENTITIES), recordId: field.id });

const caption = { label: z.string(), detail: z.string().nullable() };

const chatLinkSchema = recordRefSchema.extend(caption);

/** One answer to the assistant's question. `entity` is set where it is a record. */
const chatChoiceSchema = z.strictObject({
  value: z.string(),
  entity: z.enum(LINKED_ENTITIES).nullable(),
  ...caption,
});

/** What an action would do, already in the member's language. */
const actionCardSchema = z.strictObject({
  /** "Update job" */
  heading: z.string(),
  /** "J-0042 · Water heater swap" */
  title: z.string(),
  detail: z.string().nullable(),
  /** `before` is null where there was nothing. */
  rows: z.array(
    z.strictObject({ label: z.string(), before: z.string().nullable(), after: z.string() }),
  ),
  /** Worth knowing, but no refusal: a double booking, say. */
  warnings: z.array(z.string()),
  /** Where the change can be seen once it is applied. */
  opens: recordRefSchema,
});

const actionSchema = z.strictObject({
  type: z.enum(['create', 'update']),
  entity: z.enum(ACTION_ENTITIES),
  /** The record to update. A new record's id is in its `patch`. */
  recordId: field.id.nullable(),
  /** The whole body of the entity's normal POST or PATCH. A PATCH's includes `shown`. */
  patch: z.record(z.string(), z.unknown()),
  applied: z.boolean(),
  card: actionCardSchema,
});

/** `outdated`: a record changed between the proposal and Apply. */
const closedAs = z.enum(['dismissed', 'outdated']);

export const chatMessageSchema = z.strictObject({
  id: field.id,
  memberId: field.id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** In the order in which they have to be applied. */
  proposedActions: z.array(actionSchema),
  /** Why the actions that aren't applied are no longer on offer. */
  closedAs: closedAs.nullable(),
  choices: z.array(chatChoiceSchema),
  /** The `value` of the choice that was tapped. */
  chosen: z.string().nullable(),
  links: z.array(chatLinkSchema),
  createdAt: field.instant,
});

export const newChatMessageSchema = z.strictObject({
  text: field.text(LIMITS.chatLength).min(1),
  /** The `value` of a tapped choice. `text` is then its label. */
  choice: field.text(LIMITS.chatLength).optional(),
  /** The job on screen. */
  jobId: field.id.nullish(),
});

export const chatMessagePatchSchema = z.strictObject({ closedAs });

/** What a tapped choice makes of the reply that offered it. Its card, if any, gives way to the next. */
export const answeredBy = (chosen: string) => ({ chosen, closedAs: 'dismissed' as const });

/**
 * The idempotency key to apply an action with. It is the same on every device, so the action is
 * written once, and the server knows from its log of writes that it is applied.
 */
export const keyOfAction = (messageId: string, index: number) => `chat:${messageId}:${index}`;

export type LinkedEntity = (typeof LINKED_ENTITIES)[number];
export type ActionEntity = (typeof ACTION_ENTITIES)[number];
export type ChatLink = z.output<typeof chatLinkSchema>;
export type ChatChoice = z.output<typeof chatChoiceSchema>;
export type ActionCard = z.output<typeof actionCardSchema>;
export type ChatAction = z.output<typeof actionSchema>;
export type ChatMessage = z.output<typeof chatMessageSchema>;
export type NewChatMessage = z.output<typeof newChatMessageSchema>;
export type ChatMessagePatch = z.output<typeof chatMessagePatchSchema>;
