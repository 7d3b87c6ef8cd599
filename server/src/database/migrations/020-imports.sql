CREATE TABLE imports (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  kind text NOT NULL,
  status text NOT NULL,
  has_headings boolean NOT NULL,
  columns jsonb NOT NULL,
  progress numeric NOT NULL,
  counts jsonb NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON imports (business_id);

-- How an import finds the records that its rows are about.
CREATE INDEX ON parts (business_id, lower(name));
CREATE INDEX ON parts (business_id, lower(sku));
CREATE INDEX ON clients (business_id, lower(name));
