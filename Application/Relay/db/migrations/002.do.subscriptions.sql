CREATE TABLE subscriptions (
  -- SHA-256 of the App Store's originalTransactionId or of Google Play's purchase token.
  subscription_hash bytea PRIMARY KEY,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_revoked boolean NOT NULL,
  is_renewing boolean NOT NULL,
  -- (purchased_at, issued_at) orders the receipts of one subscription.
  purchased_at timestamptz NOT NULL,
  issued_at timestamptz NOT NULL,
  -- Set while the store cannot confirm a renewal.
  grace_expires_at timestamptz
);

CREATE TABLE install_subscriptions (
  install_hash bytea NOT NULL,
  subscription_hash bytea NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  verified_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (install_hash, subscription_hash)
);

CREATE INDEX install_subscriptions_subscription ON install_subscriptions (subscription_hash);
