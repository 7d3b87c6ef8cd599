CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  vendor text NOT NULL,
  date date NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  tax_minor bigint,
  taxes jsonb NOT NULL,
  is_refund boolean NOT NULL,
  category text NOT NULL,
  doc_type text NOT NULL,
  number text,
  due_date date,
  is_paid boolean NOT NULL,
  paid_by text NOT NULL,
  repaid_at timestamptz,
  original_amount_minor bigint,
  original_currency text,
  job_id uuid,
  billing text NOT NULL,
  splits jsonb NOT NULL,
  markup numeric(8, 6),
  billed_job_ids uuid[] NOT NULL,
  lines jsonb NOT NULL,
  notes text NOT NULL,
  attachment_id uuid,
  draft_id uuid UNIQUE,
  confirmed_by uuid,
  history jsonb NOT NULL DEFAULT '[]',
  -- For search, folded: the expense's own words, its receipt's, and which attachment those are from.
  words text NOT NULL DEFAULT '',
  receipt_words text NOT NULL DEFAULT '',
  receipt_words_of uuid,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, attachment_id) REFERENCES attachments (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
-- With the date, so that a list of an old period passes over newer rows without reading them.
CREATE INDEX ON expenses (business_id, created_at, id, date);
-- Also holds all that the chat's list of vendors needs.
CREATE INDEX ON expenses (business_id, category, vendor, date);
CREATE INDEX ON expenses (business_id, created_by, created_at, id);
CREATE INDEX ON expenses (job_id);
CREATE INDEX ON expenses (attachment_id);
CREATE INDEX ON expenses (business_id, date, id);
CREATE INDEX ON expenses USING gin (splits jsonb_path_ops) WITH (fastupdate = off);

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX expenses_search ON expenses USING gin ((words || ' ' || receipt_words) gin_trgm_ops);
CREATE INDEX expenses_unread_receipts ON expenses (created_at)
  WHERE attachment_id IS DISTINCT FROM receipt_words_of;
CREATE INDEX ON expenses (business_id, regexp_replace(lower(number), '[^a-z0-9]', '', 'g'));
