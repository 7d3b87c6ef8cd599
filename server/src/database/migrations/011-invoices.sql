CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  number text NOT NULL,
  job_id uuid NOT NULL,
  client_id uuid NOT NULL,
  lines jsonb NOT NULL,
  tax_rate numeric(7, 6) NOT NULL,
  subtotal_minor bigint NOT NULL,
  tax_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  paid_minor bigint NOT NULL,
  status text NOT NULL,
  issue_date date,
  due_date date NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON invoices (business_id, created_at, id);
CREATE INDEX ON invoices (job_id);
CREATE INDEX ON invoices (client_id);
CREATE UNIQUE INDEX ON invoices (business_id, number);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  invoice_id uuid NOT NULL,
  amount_minor bigint NOT NULL,
  method text NOT NULL,
  external_ref text,
  received_at timestamptz NOT NULL,
  reversed_at timestamptz,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON payments (business_id, created_at, id);
CREATE INDEX ON payments (invoice_id);
