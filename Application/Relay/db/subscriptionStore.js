const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

/** Resolves to {active, productId, expiresAt} for the best subscription of the install. */
export const getEntitlement = async (connection, installHash, currentTime) => {
  const [entitlement] = await connection.query(
    `SELECT NOT is_revoked AND greatest(expires_at, grace_expires_at) > $2 AS active,
       product_id AS "productId", greatest(expires_at, grace_expires_at) AS "expiresAt"
     FROM install_subscriptions JOIN subscriptions USING (subscription_hash)
     WHERE install_hash = $1 ORDER BY active DESC, "expiresAt" DESC LIMIT 1`,
    [installHash, currentTime],
  );
  return entitlement ?? NO_ENTITLEMENT;
};

/** Saves `subscription` unless the stored state comes from a newer receipt. */
export const saveSubscription = (connection, subscriptionHash, subscription) =>
  connection.query(
    `INSERT INTO subscriptions (subscription_hash, product_id, expires_at, is_revoked,
       is_renewing, purchased_at, issued_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (subscription_hash) DO UPDATE
       SET product_id = $2, expires_at = $3, is_revoked = $4, is_renewing = $5,
         purchased_at = $6, issued_at = $7, grace_expires_at = NULL
       WHERE (subscriptions.purchased_at, subscriptions.issued_at) <= ($6, $7)`,
    [
      subscriptionHash,
      subscription.productId,
      subscription.expiresAt,
      subscription.isRevoked,
      subscription.isRenewing,
      subscription.purchasedAt,
      subscription.issuedAt,
    ],
  );

/** Extends a renewing subscription past its expiry. Resolves to false if it is unknown. */
export const grantGracePeriod = async (connection, subscriptionHash, dayCount) => {
  const rows = await connection.query(
    `UPDATE subscriptions
     SET grace_expires_at = CASE WHEN is_renewing THEN expires_at + make_interval(days => $2) END
     WHERE subscription_hash = $1 RETURNING 1`,
    [subscriptionHash, dayCount],
  );
  return rows.length > 0;
};

/** Links the install, and unlinks all but the `maxInstallCount` most recently verified ones. */
export const linkInstall = async (connection, subscriptionHash, installHash, maxInstallCount) => {
  await connection.query(
    `INSERT INTO install_subscriptions (subscription_hash, install_hash) VALUES ($1, $2)
     ON CONFLICT (install_hash, subscription_hash) DO UPDATE SET verified_at = now()`,
    [subscriptionHash, installHash],
  );
  await connection.query(
    `DELETE FROM install_subscriptions WHERE subscription_hash = $1 AND install_hash IN (
       SELECT install_hash FROM install_subscriptions WHERE subscription_hash = $1
       ORDER BY verified_at DESC OFFSET $2
     )`,
    [subscriptionHash, maxInstallCount],
  );
};
