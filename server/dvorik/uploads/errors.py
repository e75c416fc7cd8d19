from dvorik.common.errors import DomainError


class FileTooLargeError(DomainError):
    code = "file_too_large"
    http_status = 413


class UnsupportedFileTypeError(DomainError):
    code = "unsupported_file_type"
    http_status = 415


class FileDamagedError(DomainError):
    code = "file_damaged"


class ImageTooLargeError(DomainError):
    code = "image_too_large"


class UploadNotFoundError(DomainError):
    code = "upload_not_found"
