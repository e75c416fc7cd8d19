from functools import cache
from io import BytesIO
from pathlib import Path

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from dvorik.accounts.models import User
from dvorik.uploads.file_formats import JPEG_MIME, EncodedPhoto, encode_photo
from dvorik.uploads.models import Upload, UploadPurpose
from dvorik.uploads.services import create_upload, store_content


def list_photo_files(space_type: str) -> list[Path]:
    photo_directory = settings.DEMO_DIRECTORY / "photos"
    photo_files = sorted(photo_directory.glob(f"{space_type}-*.jpg"))
    if not photo_files:
        raise ImproperlyConfigured(f"{photo_directory} has no photos. `npm run dev` builds them.")
    return photo_files


@cache
def encode_photo_file(photo_file: Path) -> EncodedPhoto:
    return encode_photo(photo_file.read_bytes())


def build_photo_upload(*, owner: User, photo_file: Path) -> Upload:
    """Return an unsaved upload with its own files. Each sample photo is encoded only once."""
    photo = encode_photo_file(photo_file)
    upload = Upload(owner=owner, purpose=UploadPurpose.SPACE_PHOTO, mime=JPEG_MIME)
    upload.file_key = store_content(upload=upload, content=photo.content)
    upload.thumbnail_key = store_content(upload=upload, content=photo.thumbnail)
    return upload


def create_document_upload(*, owner: User) -> Upload:
    page = Image.new("L", (420, 595), "white")
    text = f"SAMPLE LEASE AGREEMENT\n\nNo. {owner.id.hex[:8]}"
    ImageDraw.Draw(page).text((40, 60), text, font_size=22)
    content = BytesIO()
    page.save(content, "PDF")
    file = ContentFile(content.getvalue(), name="Договор аренды.pdf")
    return create_upload(owner_id=owner.id, purpose=UploadPurpose.SPACE_DOCUMENT, file=file)
