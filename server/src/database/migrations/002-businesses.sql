CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  -- A business is scoped like each of its records.
  business_id uuid NOT NULL UNIQUE CHECK (business_id = id),
  name text NOT NULL,
  currency text NOT NULL,
  locale text NOT NULL,
  country text NOT NULL,
  time_zone text NOT NULL,
  reclaims_tax boolean NOT NULL,
  expense_categories jsonb NOT NULL,
  default_tax_rate numeric(7, 6) NOT NULL,
  tax_rates jsonb NOT NULL,
  labour_rate_minor bigint NOT NULL,
  default_markup numeric(8, 6) NOT NULL,
  address text,
  phone text,
  email text,
  tax_number text,
  logo_attachment_id uuid,
  payment_instructions text,
  payment_terms_days integer NOT NULL,
  next_quote_number integer NOT NULL,
  next_job_number integer NOT NULL,
  next_invoice_number integer NOT NULL,
  takes_cards boolean NOT NULL,
  sequence bigint NOT NULL,
  last_write_id uuid,
  created_at timestamptz NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  name text NOT NULL,
  email text,
  role text NOT NULL,
  language text NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  UNIQUE (user_id, business_id)
);

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  email text NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  expires_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (email, business_id),
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON invites (business_id);

-- One row a record, moved to the business's next sequence number whenever the record changes.
CREATE TABLE changes (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  collection text NOT NULL,
  record_id uuid NOT NULL,
  first_sequence bigint NOT NULL,
  sequence bigint NOT NULL,
  PRIMARY KEY (business_id, collection, record_id)
);
CREATE INDEX ON changes (business_id, sequence);

-- One row a committed write, kept for good.
CREATE TABLE writes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  member_id uuid,
  idempotency_key text,
  route text,
  record_id uuid,
  created_at timestamptz NOT NULL,
  UNIQUE (member_id, idempotency_key)
);

CREATE TABLE mail_counts (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  day date NOT NULL,
  count integer NOT NULL
);
