import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Entitlement",
            fields=[
                (
                    "account",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="accounts.account",
                    ),
                ),
                ("store", models.TextField(choices=[("apple", "Apple"), ("google", "Google")])),
                ("product_id", models.TextField()),
                ("original_transaction_id", models.TextField()),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("none", "None"),
                            ("trial", "Trial"),
                            ("active", "Active"),
                            ("expired", "Expired"),
                        ]
                    ),
                ),
                ("expires_at", models.DateTimeField()),
                ("will_renew", models.BooleanField()),
                ("verified_at", models.DateTimeField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("store", "original_transaction_id"),
                        name="one_account_per_subscription",
                    )
                ],
            },
        ),
    ]
