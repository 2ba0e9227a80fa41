from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION royalties_refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = TG_TABLE_NAME || ' rows are immutable';
END $$;

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON royalties_statement
FOR EACH ROW EXECUTE FUNCTION royalties_refuse_change();

CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON royalties_charge
FOR EACH ROW EXECUTE FUNCTION royalties_refuse_change();
"""


class Migration(migrations.Migration):
    dependencies = [("royalties", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGERS, "DROP FUNCTION royalties_refuse_change CASCADE"),
    ]
