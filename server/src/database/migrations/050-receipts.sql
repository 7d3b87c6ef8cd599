CREATE INDEX ON attachments (expense_id);
