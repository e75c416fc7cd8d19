import factory

from dvorik.uploads.models import Upload, UploadPurpose


class UploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    owner = factory.SubFactory("dvorik.accounts.tests.factories.UserFactory")
    purpose = UploadPurpose.SPACE_PHOTO
    mime = "image/jpeg"
    file_key = factory.Sequence(lambda index: f"photos/{index}.jpg")
    thumbnail_key = factory.Sequence(lambda index: f"thumbnails/{index}.jpg")


class DocumentFactory(UploadFactory):
    purpose = UploadPurpose.SPACE_DOCUMENT
    mime = "application/pdf"
    name = "lease.pdf"
    file_key = factory.Sequence(lambda index: f"documents/{index}.pdf")
    thumbnail_key = ""
    content_hash = factory.Sequence(lambda index: f"{index:064}")
