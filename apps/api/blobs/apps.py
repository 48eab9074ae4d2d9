from django.apps import AppConfig


class BlobsConfig(AppConfig):
    name = "blobs"

    def ready(self) -> None:
        from blobs import receivers  # noqa: F401
