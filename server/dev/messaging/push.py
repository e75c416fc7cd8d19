import logging
from uuid import UUID

from dev.messaging.models import SentPush
from dvorik.notifications.gateway import PushPayload
from dvorik.notifications.selectors import list_push_tokens

logger = logging.getLogger(__name__)


class FakePushGateway:
    def register(self, *, token: str) -> None:
        logger.info("Registered push token %s", token)

    def send(self, *, user_id: UUID, payload: PushPayload) -> None:
        logger.info("Push to user %s: %s", user_id, payload["title"])
        push_tokens = list_push_tokens(user_id=user_id)
        SentPush.objects.create(user_id=user_id, push_tokens=push_tokens, payload=payload)
