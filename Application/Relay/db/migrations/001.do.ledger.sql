-- One row for each install, holding its ledger for the latest month that it has reached.
CREATE TABLE installs (
  install_hash bytea PRIMARY KEY,
  period_month text COLLATE "C" NOT NULL,
  charged_count integer NOT NULL DEFAULT 0 CHECK (charged_count >= 0),
  delivered_refund_count integer NOT NULL DEFAULT 0
);

CREATE INDEX installs_period_month ON installs (period_month);

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  install_hash bytea NOT NULL REFERENCES installs ON DELETE CASCADE,
  idempotency_hash bytea,
  request_hash bytea NOT NULL,
  -- The month in which the job holds an action: reserved while running, charged once succeeded.
  -- NULL for a job that costs nothing.
  billed_month text COLLATE "C",
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'succeeded', 'failed')),
  step text NOT NULL DEFAULT 'queued',
  progress real NOT NULL DEFAULT 0,
  lease_expires_at timestamptz NOT NULL,
  -- Encrypted with a key derived from the install ID. NULL if the lease expired.
  outcome bytea,
  is_delivered boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (install_hash, idempotency_hash)
);

CREATE INDEX jobs_created_at ON jobs (created_at);
