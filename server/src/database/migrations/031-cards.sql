ALTER TABLE invoices ADD checkout jsonb;

CREATE TABLE card_keys (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL UNIQUE REFERENCES businesses ON DELETE CASCADE,
  sealed_key text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE checkouts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  invoice_id uuid NOT NULL,
  amount_minor bigint NOT NULL,
  state text NOT NULL,
  reference text NOT NULL,
  url text NOT NULL,
  sealed_key text,
  expires_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (business_id, invoice_id) REFERENCES invoices (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON checkouts (business_id, invoice_id);
CREATE INDEX ON checkouts (expires_at) WHERE sealed_key IS NOT NULL;
