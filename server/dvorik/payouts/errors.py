from dvorik.common.errors import ConflictError


class PayoutAccountMissingError(ConflictError):
    code = "payout_account_missing"


class PayoutAlreadyRecordedError(ConflictError):
    code = "payout_already_recorded"


class InvalidPayoutAmountError(ConflictError):
    code = "invalid_payout_amount"
