from django.db import models


class BytesField(models.Field):  # type: ignore[type-arg]
    """A `bytea` column without BinaryField's placeholder hook.

    That hook makes `bulk_create` bind each value of each row. Without it, Django binds one array
    for each column, and the statement is the same for every batch size.
    """

    def get_internal_type(self) -> str:
        return "BinaryField"
