from dvorik.uploads.tests.factories import DocumentFactory, UploadFactory


def build_listing_body(owner, **overrides):
    """Return a valid body with the address and prices of `SpaceFactory` and new uploads."""
    return {
        "title": "Courtyard bay",
        "address": "Тверская улица, 7",
        "lat": 55.7580,
        "lon": 37.6120,
        "type": "open",
        "pricePerHour": 100_00,
        "pricePerDay": 1_000_00,
        "accessInfo": "Gate code 4816",
        "availability": [{"weekday": 0, "from": "08:00", "to": "19:00"}],
        "photoIds": [str(UploadFactory(owner=owner).id)],
        "documentIds": [str(DocumentFactory(owner=owner).id)],
        **overrides,
    }
