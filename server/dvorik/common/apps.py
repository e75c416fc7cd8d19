from django.apps import AppConfig
from django.core import checks

from dvorik.common.checks import check_cyrillic_trigrams


class CommonConfig(AppConfig):
    name = "dvorik.common"

    def ready(self) -> None:
        checks.register(check_cyrillic_trigrams, checks.Tags.database)
