import pytest
from PIL import Image

from dvorik.spaces.models import SpaceType


@pytest.fixture(autouse=True)
def use_small_demo_photos(settings, tmp_path):
    settings.DEMO_DIRECTORY = tmp_path
    (tmp_path / "photos").mkdir()
    for space_type in SpaceType.values:
        for index in range(4):
            Image.new("RGB", (60, 40)).save(tmp_path / "photos" / f"{space_type}-{index}.jpg")
