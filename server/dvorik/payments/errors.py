from dvorik.common.errors import ConflictError, DomainError


class ProviderUnavailableError(DomainError):
    """The provider did not answer or refused the call. The call can be repeated."""

    code = "payment_provider_unavailable"
    http_status = 503


class InvalidWebhookError(DomainError):
    code = "invalid_webhook"
    http_status = 403


class InvalidRefundAmountError(ConflictError):
    code = "invalid_refund_amount"
