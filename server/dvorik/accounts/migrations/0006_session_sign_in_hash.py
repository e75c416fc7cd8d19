from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0005_block_list_index"),
    ]

    operations = [
        migrations.AddField(
            model_name="session",
            name="sign_in_hash",
            field=models.CharField(blank=True, db_default="", max_length=64),
        ),
    ]
