CREATE TABLE quotes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  number text NOT NULL,
  request_id uuid,
  client_id uuid NOT NULL,
  site_id uuid,
  lines jsonb NOT NULL,
  tax_rate numeric(7, 6) NOT NULL,
  subtotal_minor bigint NOT NULL,
  tax_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  status text NOT NULL,
  valid_until date NOT NULL,
  sent_at timestamptz,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, request_id) REFERENCES requests (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, site_id) REFERENCES sites (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON quotes (business_id, created_at, id);
CREATE INDEX ON quotes (request_id);
CREATE INDEX ON quotes (business_id, status);
CREATE INDEX ON quotes (client_id);
CREATE INDEX ON quotes (site_id);
CREATE UNIQUE INDEX ON quotes (business_id, number);
