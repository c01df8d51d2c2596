-- Up Migration

DROP FUNCTION insert_new_records, build_record_rows;

-- The quota counts stored bytes, which are a quarter fewer than the base64 characters.
UPDATE accounts SET used_bytes = used_bytes - saved.byte_count
FROM (
  SELECT account_id, sum(octet_length(payload) - octet_length(decode(payload, 'base64'))) AS byte_count
  FROM records GROUP BY account_id
) AS saved
WHERE accounts.id = saved.account_id;

ALTER TABLE records ALTER COLUMN payload TYPE bytea USING decode(payload, 'base64');
-- A change of type resets the storage mode.
ALTER TABLE records ALTER COLUMN payload SET STORAGE EXTERNAL;
