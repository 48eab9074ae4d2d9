from django.apps import AppConfig


class EnvelopesConfig(AppConfig):
    name = "envelopes"

    def ready(self) -> None:
        from envelopes import receivers  # noqa: F401
