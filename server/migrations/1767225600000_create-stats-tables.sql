-- Up Migration

-- No column relates an event to its batch, so events cannot be grouped by sender.
CREATE TABLE stats_events (
  event_name text NOT NULL,
  occurred_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  idempotency_key text PRIMARY KEY,
  received_on date NOT NULL DEFAULT current_date
);

-- Down Migration

DROP TABLE idempotency_keys;
DROP TABLE stats_events;
