CREATE TABLE clients (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  email text,
  phone text,
  billing_address text,
  tax_number text,
  language text,
  notes text NOT NULL,
  archived boolean NOT NULL,
  edited_at timestamptz,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON clients (business_id, created_at, id);

CREATE TABLE sites (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  address text NOT NULL,
  lat numeric,
  lng numeric,
  contact_name text,
  contact_phone text,
  access text,
  edited_at timestamptz,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON sites (business_id, created_at, id);
CREATE INDEX ON sites (client_id);
