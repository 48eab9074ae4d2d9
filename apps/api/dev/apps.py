from celery.signals import task_prerun, task_received
from django.apps import AppConfig

from dev.clock import clock


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        # A worker schedules a task in its main process and may run it in a child process.
        task_received.connect(clock.apply_stored_offset)
        task_prerun.connect(clock.apply_stored_offset)
