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
  refund_due_minor bigint NOT NULL,
  status text NOT NULL,
  issue_date date,
  service_date date,
  due_date date NOT NULL,
  is_due_date_chosen boolean NOT NULL,
  sent_at timestamptz,
  voided_at timestamptz,
  replaces_id uuid,
  replaced_by_id uuid,
  particulars jsonb,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  CHECK (paid_minor BETWEEN 0 AND total_minor),
  FOREIGN KEY (business_id, replaces_id) REFERENCES invoices (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, replaced_by_id) REFERENCES invoices (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, job_id) REFERENCES jobs (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON invoices (business_id, created_at, id);
CREATE INDEX ON invoices (business_id, created_at, id) WHERE status <> 'paid';
CREATE INDEX ON invoices (job_id);
CREATE INDEX ON invoices (client_id);
CREATE INDEX ON invoices (business_id, issue_date, id);
CREATE INDEX ON invoices (business_id, voided_at, id) WHERE voided_at IS NOT NULL;
CREATE INDEX ON invoices (replaces_id) WHERE replaces_id IS NOT NULL;
CREATE INDEX ON invoices (replaced_by_id) WHERE replaced_by_id IS NOT NULL;
CREATE UNIQUE INDEX ON invoices (business_id, number);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  invoice_id uuid NOT NULL,
  amount_minor bigint NOT NULL,
  method text NOT NULL,
  external_ref text,
  received_at timestamptz NOT NULL,
  is_refund boolean NOT NULL,
  reversed_at timestamptz,
  reversed_by uuid,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, reversed_by) REFERENCES members (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON payments (business_id, created_at, id);
CREATE INDEX ON payments (invoice_id);
CREATE INDEX ON payments (business_id, received_at, id);
CREATE INDEX ON payments (business_id, reversed_at, id) WHERE reversed_at IS NOT NULL;
CREATE UNIQUE INDEX ON payments (business_id, external_ref) WHERE method = 'card' AND NOT is_refund;
