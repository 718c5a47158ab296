const INSTALL_COLUMNS = `period_month AS "periodMonth", charged_count AS "chargedCount",
  delivered_refund_count AS "deliveredRefundCount"`;

export const findInstall = async (connection, installHash) => {
  const [install] = await connection.query(
    `SELECT ${INSTALL_COLUMNS} FROM installs WHERE install_hash = $1`,
    [installHash],
  );
  return install;
};

/** Locks the install's row. Every transaction that changes its ledger takes this lock first. */
export const lockInstall = async (connection, installHash) => {
  const [install] = await connection.query(
    `SELECT ${INSTALL_COLUMNS} FROM installs WHERE install_hash = $1 FOR UPDATE`,
    [installHash],
  );
  return install;
};

/** Creates the install, or resets its counts if `periodMonth` is later than its current month. */
export const advanceMonth = (connection, installHash, periodMonth) =>
  connection.query(
    `INSERT INTO installs (install_hash, period_month) VALUES ($1, $2)
     ON CONFLICT (install_hash) DO UPDATE
       SET period_month = $2, charged_count = 0, delivered_refund_count = 0
       WHERE installs.period_month < $2`,
    [installHash, periodMonth],
  );

export const chargeAction = (connection, installHash, periodMonth) =>
  connection.query(
    `UPDATE installs SET charged_count = charged_count + 1
     WHERE install_hash = $1 AND period_month = $2`,
    [installHash, periodMonth],
  );

export const refundAction = (connection, installHash, { billedMonth, isDelivered }) =>
  connection.query(
    `UPDATE installs
     SET charged_count = charged_count - 1, delivered_refund_count = delivered_refund_count + $3
     WHERE install_hash = $1 AND period_month = $2`,
    [installHash, billedMonth, isDelivered ? 1 : 0],
  );

export const deleteInstallsBefore = (connection, periodMonth) =>
  connection.query('DELETE FROM installs WHERE period_month < $1', [periodMonth]);
