from io import StringIO

from django.core.management import call_command


def test_every_model_change_has_a_migration():
    output = StringIO()

    call_command("makemigrations", dry_run=True, interactive=False, stdout=output)

    assert output.getvalue() == "No changes detected\n"
