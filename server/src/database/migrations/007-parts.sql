CREATE TABLE parts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  sku text,
  barcode text,
  unit_cost_minor bigint,
  unit_price_minor bigint,
  stock_qty numeric(15, 3),
  low_stock_qty numeric(15, 3),
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, id),
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, id) INITIALLY DEFERRED
);
CREATE INDEX ON parts (business_id, created_at, id);
CREATE UNIQUE INDEX ON parts (business_id, barcode);
