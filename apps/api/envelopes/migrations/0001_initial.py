import django.db.models.deletion
from django.db import migrations, models

import envelopes.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("pairs", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Envelope",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("envelope_id", models.UUIDField()),
                ("sender_id", models.UUIDField()),
                (
                    "kind",
                    models.TextField(
                        choices=[
                            ("message", "Message"),
                            ("receipt", "Receipt"),
                            ("typing", "Typing"),
                            ("unsend", "Unsend"),
                            ("timer", "Timer"),
                            ("callSignal", "Call Signal"),
                            ("contentUpdate", "Content Update"),
                            ("keyUpdate", "Key Update"),
                        ]
                    ),
                ),
                ("sender_key_id", models.BigIntegerField()),
                ("recipient_key_id", models.BigIntegerField()),
                ("sequence_number", models.BigIntegerField()),
                ("nonce", envelopes.fields.BytesField()),
                ("ciphertext", envelopes.fields.BytesField()),
                ("blob_key", models.UUIDField(null=True)),
                ("sent_at", models.DateTimeField()),
                ("delete_at", models.DateTimeField(null=True)),
                (
                    "pair",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="pairs.pair",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("delete_at__isnull", False)),
                        fields=["delete_at"],
                        name="envelope_delete_at_index",
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("pair", "sender_id", "sender_key_id", "sequence_number"),
                        name="envelope_sequence_unique",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("kind", "message")),
                        fields=("envelope_id", "sender_id", "sender_key_id", "recipient_key_id"),
                        name="message_envelope_id_unique",
                    ),
                ],
            },
        ),
    ]
