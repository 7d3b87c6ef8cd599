ALTER TABLE quotes ADD mailing jsonb;
ALTER TABLE invoices ADD mailing jsonb;
