from django.apps import AppConfig

from dvorik.common.providers import validate_provider_settings


class CommonConfig(AppConfig):
    name = "dvorik.common"

    def ready(self) -> None:
        validate_provider_settings()
