from django.apps import AppConfig
from django.core import checks

from dvorik.common.checks import check_cyrillic_trigrams
from dvorik.common.providers import validate_provider_settings


class CommonConfig(AppConfig):
    name = "dvorik.common"

    def ready(self) -> None:
        checks.register(check_cyrillic_trigrams, checks.Tags.database)
        validate_provider_settings()
