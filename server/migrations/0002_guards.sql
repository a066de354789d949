-- Money rules that a column constraint cannot state. They hold whatever code, or person, writes to the database.
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0];
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('the audit trail is append-only');
--> statement-breakpoint
CREATE TRIGGER receipts_never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON receipts
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('an issued receipt never changes');
--> statement-breakpoint
CREATE TRIGGER payments_success_is_final BEFORE UPDATE ON payments FOR EACH ROW
  WHEN (OLD.status = 'success' AND (
    (NEW.status, NEW.bill_id, NEW.amount_cents) <> (OLD.status, OLD.bill_id, OLD.amount_cents)
    OR (OLD.transaction_code IS NOT NULL AND NEW.transaction_code IS DISTINCT FROM OLD.transaction_code)
  ))
  EXECUTE FUNCTION refuse_change('a successful payment is final');
--> statement-breakpoint
CREATE FUNCTION check_receipt_payment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM payments
    WHERE id = NEW.payment_id AND status = 'success' AND bill_id = NEW.bill_id AND amount_cents = NEW.amount_cents;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'a receipt needs a successful payment of the same amount on the same bill';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER receipts_need_success BEFORE INSERT ON receipts
  FOR EACH ROW EXECUTE FUNCTION check_receipt_payment();
--> statement-breakpoint
-- A notification is delivered on commit, to every server process.
CREATE FUNCTION notify_payment_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('payment_changed', NEW.id::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER payments_notify AFTER UPDATE OF status ON payments FOR EACH ROW
  WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_payment_changed();
--> statement-breakpoint
CREATE FUNCTION notify_message_queued() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(NEW.channel || '_queued', '');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER messages_notify AFTER INSERT ON messages FOR EACH ROW
  WHEN (NEW.status = 'queued') EXECUTE FUNCTION notify_message_queued();
