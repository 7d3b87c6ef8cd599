CREATE TABLE drafts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  source_attachment_id uuid NOT NULL,
  doc_type text NOT NULL,
  status text NOT NULL,
  failure text,
  fields jsonb NOT NULL,
  evidence jsonb NOT NULL,
  doubts jsonb NOT NULL,
  adds_up boolean NOT NULL,
  suggested_doc_type text,
  page_turns jsonb NOT NULL,
  text text NOT NULL,
  duplicate jsonb,
  duplicate_owner_id uuid,
  job_reason text,
  vendor_as_read text,
  target_record_id uuid,
  reading_deadline timestamptz,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, source_attachment_id) REFERENCES attachments (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON drafts (business_id, created_at, id);
CREATE INDEX ON drafts (business_id, created_by, created_at, id);
CREATE INDEX ON drafts (source_attachment_id);
CREATE INDEX ON drafts (reading_deadline) WHERE status = 'processing';
CREATE INDEX ON drafts (business_id) WHERE status IN ('processing', 'ready', 'failed');
CREATE INDEX ON drafts (business_id, (fields ->> 'number')) WHERE doc_type = 'work_order';

CREATE TABLE vendors (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  key text NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  letterhead jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, key)
);
