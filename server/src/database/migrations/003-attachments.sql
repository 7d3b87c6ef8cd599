CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  kind text NOT NULL,
  job_id uuid,
  expense_id uuid,
  name text NOT NULL,
  mime text NOT NULL,
  storage_key text NOT NULL UNIQUE,
  file_mimes jsonb NOT NULL,
  checksum text NOT NULL,
  pages jsonb NOT NULL,
  upload_state text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON attachments (business_id, created_at, id);
CREATE INDEX ON attachments (business_id, checksum);

ALTER TABLE businesses
  ADD FOREIGN KEY (business_id, logo_attachment_id) REFERENCES attachments (business_id, id) INITIALLY DEFERRED;
CREATE INDEX ON businesses (logo_attachment_id);
