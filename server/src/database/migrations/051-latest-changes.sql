ALTER TABLE businesses ADD latest_changes jsonb NOT NULL DEFAULT '{}';

UPDATE businesses SET latest_changes = (
  SELECT coalesce(jsonb_object_agg(collection, latest), '{}')
  FROM (
    SELECT collection, max(changes.sequence) AS latest FROM changes
    WHERE changes.business_id = businesses.id GROUP BY collection
  ) AS each_collection
);
