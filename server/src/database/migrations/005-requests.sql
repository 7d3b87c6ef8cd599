CREATE TABLE requests (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  site_id uuid NOT NULL,
  entered_name text NOT NULL,
  entered_address text NOT NULL,
  description text NOT NULL,
  preferred_date date,
  order_reference text,
  as_entered jsonb,
  attachment_id uuid,
  status text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, site_id) REFERENCES sites (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, attachment_id) REFERENCES attachments (business_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON requests (business_id, created_at, id);
CREATE INDEX ON requests (business_id, created_by, created_at, id);
CREATE INDEX ON requests (business_id, status);
CREATE INDEX ON requests (client_id);
CREATE INDEX ON requests (site_id);
CREATE INDEX ON requests (attachment_id);
