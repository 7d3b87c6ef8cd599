-- When each of the queue's workers was last known to be busy with a task.
CREATE TABLE heartbeats (
  worker_id text PRIMARY KEY,
  beat_at timestamptz NOT NULL
);
