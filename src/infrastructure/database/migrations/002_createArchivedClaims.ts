// Both statements fill the whole table. The triggers append a condition that narrows them.
const INSERT_CLAIMS = `
INSERT INTO archived_claims (receipt_id, receipt_index, month, first_month)
SELECT receipt.value, receipt.key, month, month
FROM month_archives, json_each(receipt_ids) AS receipt
WHERE state = 'archived' AND deleted_at IS NULL`;

const UPDATE_FIRST_MONTH = `
UPDATE archived_claims SET first_month = (
  SELECT min(month) FROM archived_claims AS claim
  WHERE claim.receipt_id = archived_claims.receipt_id
)`;

// There is no DELETE trigger: only deleteAllRows removes archive rows, and it empties this table.
export const CREATE_ARCHIVED_CLAIMS = `
CREATE TABLE archived_claims (
  receipt_id TEXT NOT NULL,
  receipt_index INTEGER NOT NULL,
  month TEXT NOT NULL,
  first_month TEXT NOT NULL
);
CREATE INDEX archived_claims_receipt_id ON archived_claims (receipt_id, month);
CREATE INDEX archived_claims_month ON archived_claims (month, first_month);

${INSERT_CLAIMS};
${UPDATE_FIRST_MONTH};

CREATE TRIGGER month_archives_insert AFTER INSERT ON month_archives BEGIN
  ${INSERT_CLAIMS} AND month = NEW.month;
  ${UPDATE_FIRST_MONTH} WHERE receipt_id IN (SELECT value FROM json_each(NEW.receipt_ids));
END;

CREATE TRIGGER month_archives_update
AFTER UPDATE OF state, deleted_at, receipt_ids ON month_archives BEGIN
  DELETE FROM archived_claims WHERE month = OLD.month;
  ${UPDATE_FIRST_MONTH} WHERE receipt_id IN (SELECT value FROM json_each(OLD.receipt_ids));
  ${INSERT_CLAIMS} AND month = NEW.month;
  ${UPDATE_FIRST_MONTH} WHERE receipt_id IN (SELECT value FROM json_each(NEW.receipt_ids));
END;
`;
