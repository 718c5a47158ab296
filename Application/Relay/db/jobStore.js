const JOB_COLUMNS = `id, status, step, progress, request_hash AS "requestHash",
  billed_month AS "billedMonth", is_delivered AS "isDelivered",
  status = 'running' AND lease_expires_at < now() AS "isLeaseExpired"`;

/** Finds the install's job by either `id` or `idempotencyHash`. */
export const findJob = async (connection, installHash, { id, idempotencyHash }) => {
  const [job] = await connection.query(
    `SELECT ${JOB_COLUMNS} FROM jobs
     WHERE install_hash = $1 AND (id = $2 OR idempotency_hash = $3)`,
    [installHash, id, idempotencyHash],
  );
  return job;
};

export const listRunningJobs = (connection, installHash) =>
  connection.query(
    `SELECT ${JOB_COLUMNS} FROM jobs WHERE install_hash = $1 AND status = 'running'`,
    [installHash],
  );

export const insertJob = (connection, installHash, job) =>
  connection.query(
    `INSERT INTO jobs
       (id, install_hash, idempotency_hash, request_hash, billed_month, lease_expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))`,
    [job.id, installHash, job.idempotencyHash, job.requestHash, job.billedMonth, job.leaseSeconds],
  );

/** Fails the install's jobs whose instance has stopped renewing them. */
export const expireLeases = (connection, installHash) =>
  connection.query(
    `UPDATE jobs SET status = 'failed'
     WHERE install_hash = $1 AND status = 'running' AND lease_expires_at < now()`,
    [installHash],
  );

/**
 * Renews the lease and saves the progress of `jobs`, and resolves to the IDs of those that are
 * still running. Locked rows are skipped to avoid a deadlock with a multi-row delete.
 */
export const renewLeases = async (connection, jobs, leaseSeconds) => {
  const rows = await connection.query(
    `WITH reported AS (
       SELECT * FROM json_to_recordset($1) AS job (id uuid, step text, progress real)
     ), unlocked AS (
       SELECT reported.* FROM jobs JOIN reported USING (id)
       WHERE status = 'running' FOR UPDATE OF jobs SKIP LOCKED
     ), renewed AS (
       UPDATE jobs SET step = unlocked.step, progress = unlocked.progress,
         lease_expires_at = now() + make_interval(secs => $2)
       FROM unlocked WHERE jobs.id = unlocked.id
     )
     SELECT id FROM jobs JOIN reported USING (id) WHERE status = 'running'`,
    [JSON.stringify(jobs), leaseSeconds],
  );
  return new Set(rows.map(({ id }) => id));
};

/** Resolves to the job, or to undefined if it is no longer running. */
export const finishJob = async (connection, id, { status, outcome }) => {
  const [job] = await connection.query(
    `UPDATE jobs SET status = $2, outcome = $3 WHERE id = $1 AND status = 'running'
     RETURNING ${JOB_COLUMNS}`,
    [id, status, outcome],
  );
  return job;
};

/** Reads and marks the outcome in one statement, so that a refund cannot miss the delivery. */
export const deliverJob = async (connection, id) => {
  const [job] = await connection.query(
    'UPDATE jobs SET is_delivered = true WHERE id = $1 RETURNING outcome',
    [id],
  );
  return job;
};

/** Deletes and returns the install's job with `id`, or all of its jobs if `id` is undefined. */
export const deleteJobs = (connection, installHash, id) =>
  connection.query(
    `DELETE FROM jobs WHERE install_hash = $1 AND ($2::uuid IS NULL OR id = $2)
     RETURNING ${JOB_COLUMNS}`,
    [installHash, id],
  );

export const listJobsOlderThan = (connection, ageSeconds) =>
  connection.query(
    `SELECT id, install_hash AS "installHash" FROM jobs
     WHERE created_at < now() - make_interval(secs => $1)`,
    [ageSeconds],
  );
