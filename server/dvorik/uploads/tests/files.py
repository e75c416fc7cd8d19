from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.services import create_upload


def build_image(*, image_format="JPEG", mode="RGB", size=(64, 48), color="red", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_pdf(*, page_count=1):
    extra_pages = [Image.new("RGB", (64, 48))] * (page_count - 1)
    return build_image(image_format="PDF", save_all=True, append_images=extra_pages)


def create_stored_photo(*, owner, purpose=UploadPurpose.SPACE_PHOTO):
    file = SimpleUploadedFile("photo.jpg", build_image())
    return create_upload(owner_id=owner.id, purpose=purpose, file=file)


def create_stored_document(*, owner, content=None):
    file = SimpleUploadedFile("lease.pdf", content or build_pdf())
    return create_upload(owner_id=owner.id, purpose=UploadPurpose.SPACE_DOCUMENT, file=file)
