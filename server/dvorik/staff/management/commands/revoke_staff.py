from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dvorik.accounts.phones import normalize_phone
from dvorik.staff.services.moderators import revoke_moderator


class Command(BaseCommand):
    help = "Makes a moderator an ordinary user, which ends their console sessions."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("phone", type=normalize_phone)

    def handle(self, *args: Any, phone: str, **options: Any) -> None:
        if not revoke_moderator(phone=phone):
            raise CommandError(f"No moderator has phone={phone}.")
        self.stdout.write(f"{phone} is no longer a moderator.")
