-- Records each committed change to a member's lists, and makes some writes fail inside their transaction.

CREATE TABLE committed_changes (id serial PRIMARY KEY, state text NOT NULL);

-- A sequence is not rolled back, so the retry of a failed write gets the next number.
CREATE SEQUENCE change_attempts;

CREATE FUNCTION describe_row(item jsonb, is_removed boolean) RETURNS text LANGUAGE sql AS $$
    SELECT item->>'id' || ' ' || CASE
        WHEN is_removed OR item->>'deleted_at' IS NOT NULL THEN 'deleted'
        ELSE coalesce(item->>'grams', item->>'kg', nullif(item->>'name', ''))
    END
$$;

CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    new_state text := describe_row(to_jsonb(coalesce(NEW, OLD)), TG_OP = 'DELETE');
    attempt_number bigint;
BEGIN
    -- A custom food is inserted without a name first, and a replayed write can rewrite the same state.
    IF new_state IS NULL OR new_state = describe_row(to_jsonb(OLD), false) THEN
        RETURN NULL;
    END IF;
    INSERT INTO committed_changes (state) VALUES (new_state);

    attempt_number := nextval('change_attempts');
    IF mod(attempt_number, 53) = 0 THEN
        RAISE EXCEPTION 'injected failure of attempt %', attempt_number;
    ELSIF mod(attempt_number, 97) = 0 THEN
        PERFORM pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();
        PERFORM pg_terminate_backend(pg_backend_pid());
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON log_entries
    FOR EACH ROW EXECUTE FUNCTION record_change();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON weight_entries
    FOR EACH ROW EXECUTE FUNCTION record_change();
CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON foods
    FOR EACH ROW EXECUTE FUNCTION record_change();
