from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from dev.seed.bookings import seed_test_login_bookings
from dev.seed.conversations import seed_conversations
from dev.seed.earnings import seed_earnings
from dev.seed.linked_bookings import seed_extension, seed_series
from dev.seed.reviews import seed_reviews
from dev.seed.safety import seed_dispute, seed_reports
from dev.seed.spaces import seed_owner_spaces, seed_resident_spaces
from dev.seed.staff import STAFF_PASSWORD, STAFF_PHONE, seed_moderation
from dev.seed.users import TEST_LOGINS, seed_users
from dvorik.places.models import Place

# In dependency order. Each step creates only what is missing.
SEED_STEPS = [
    seed_users,
    seed_resident_spaces,
    seed_owner_spaces,
    seed_test_login_bookings,
    seed_series,
    seed_extension,
    seed_reviews,
    seed_earnings,
    seed_conversations,
    seed_moderation,
    seed_reports,
    seed_dispute,
]


class Command(BaseCommand):
    help = "Fills the database with a demo service around DEFAULT_CITY and prints the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Place.objects.exists():
            extract_file = settings.DEMO_DIRECTORY / "astana.osm.opl"
            call_command("import_places", extract_file, stdout=self.stdout)
        try:
            with transaction.atomic():
                for seed_step in SEED_STEPS:
                    seed_step()
        except ImproperlyConfigured as error:
            raise CommandError(error) from error
        self.stdout.write("Test logins (the preview shows each SMS code):")
        for role, phone in TEST_LOGINS.items():
            self.stdout.write(f"  {role:<7}{phone}")
        self.stdout.write(f"  {'Staff':<7}{STAFF_PHONE}, password {STAFF_PASSWORD}")
