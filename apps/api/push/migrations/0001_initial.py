import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="PushToken",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "type",
                    models.TextField(
                        choices=[("alert", "Alert"), ("voip", "Voip"), ("stream", "Stream")]
                    ),
                ),
                ("token", models.TextField()),
                (
                    "environment",
                    models.TextField(
                        blank=True, choices=[("sandbox", "Sandbox"), ("production", "Production")]
                    ),
                ),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="accounts.session",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("session", "type"), name="one_push_token_per_type"
                    ),
                    models.UniqueConstraint(
                        fields=("token", "type"), name="one_session_per_push_token"
                    ),
                ],
            },
        ),
    ]
