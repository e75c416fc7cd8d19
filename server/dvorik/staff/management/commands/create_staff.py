import os
from getpass import getpass
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from dvorik.accounts.models import User
from dvorik.accounts.phones import normalize_phone
from dvorik.staff.services.moderators import create_moderator


class Command(BaseCommand):
    help = (
        "Creates a moderator, or makes an existing account one and replaces its password. "
        "Reads the password from STAFF_PASSWORD, or prompts for it."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("phone", type=normalize_phone)
        parser.add_argument("--name", required=True, help="The name of a new account")

    def handle(self, *args: Any, phone: str, name: str, **options: Any) -> None:
        password = os.environ.get("STAFF_PASSWORD") or prompt_for_password()
        try:
            name = User._meta.get_field("name").clean(name.strip(), None)
            create_moderator(phone=phone, name=name, password=password)
        except ValidationError as error:
            raise CommandError(f"Invalid name or password: {' '.join(error.messages)}") from error
        self.stdout.write(f"{phone} can sign in at /staff/.")


def prompt_for_password() -> str:
    password = getpass("Password: ")
    if password != getpass("Password (again): "):
        raise CommandError("The two passwords differ.")
    return password
