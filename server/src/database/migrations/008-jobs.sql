CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  number text NOT NULL,
  client_id uuid NOT NULL,
  site_id uuid NOT NULL,
  request_id uuid,
  quote_id uuid,
  title text NOT NULL,
  assignee_ids uuid[] NOT NULL,
  former_assignee_ids uuid[] NOT NULL,
  start timestamptz,
  "end" timestamptz,
  preferred_date date,
  planned_minutes bigint,
  status text NOT NULL,
  notes text NOT NULL,
  order_reference text,
  completed_at timestamptz,
  is_invoiced boolean NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((start IS NULL) = ("end" IS NULL) AND "end" > start),
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, site_id) REFERENCES sites (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, request_id) REFERENCES requests (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, quote_id) REFERENCES quotes (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON jobs (business_id, created_at, id);
CREATE INDEX ON jobs (business_id, completed_at);
CREATE INDEX ON jobs (client_id);
CREATE INDEX ON jobs (site_id);
CREATE INDEX ON jobs (request_id);
CREATE INDEX ON jobs (quote_id);
CREATE UNIQUE INDEX ON jobs (business_id, number);
-- Without a list of pending entries, which every look-up would have to read through.
CREATE INDEX ON jobs USING gin (assignee_ids) WITH (fastupdate = off);

CREATE TABLE job_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  job_id uuid NOT NULL,
  kind text NOT NULL,
  -- No foreign key: the line of a deleted part still counts against the quote's line for it.
  part_id uuid,
  description text NOT NULL,
  qty numeric(15, 3) NOT NULL,
  unit_price_minor bigint,
  unit_cost_minor bigint,
  billing text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON job_lines (business_id, created_at, id);
CREATE INDEX ON job_lines (job_id);
CREATE INDEX ON job_lines (part_id);

CREATE TABLE job_notes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  job_id uuid NOT NULL,
  text text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON job_notes (business_id, created_at, id);
CREATE INDEX ON job_notes (job_id);

ALTER TABLE attachments
  ADD FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED;
CREATE INDEX ON attachments (job_id);
