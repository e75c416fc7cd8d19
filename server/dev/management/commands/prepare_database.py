from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand

from config.celery import app as celery_app


class Command(BaseCommand):
    help = "Migrates the database, creates the broker's tables and seeds the demo, in one process."

    def handle(self, *args: Any, **options: Any) -> None:
        call_command("migrate", verbosity=0)
        # The worker and beat would otherwise race to create the broker's tables.
        with celery_app.connection_for_write() as connection:
            connection.SimpleQueue(celery_app.conf.task_default_queue).close()
        call_command("seed_demo", stdout=self.stdout)
