-- A member's message with the assistant's reply.
CREATE TABLE chat_exchanges (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  member_id uuid NOT NULL,
  member_role text NOT NULL,
  idempotency_key text,
  asked_id uuid NOT NULL,
  asked text NOT NULL,
  text text NOT NULL,
  proposed_actions jsonb NOT NULL,
  basis text NOT NULL,
  closed_as text,
  choices jsonb NOT NULL,
  chosen text,
  links jsonb NOT NULL,
  memory jsonb NOT NULL,
  job_id uuid,
  created_at timestamptz NOT NULL,
  UNIQUE (member_id, idempotency_key),
  FOREIGN KEY (business_id, member_id) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON chat_exchanges (business_id, member_id, created_at, id);
