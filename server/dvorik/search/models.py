from django.db import models

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.spaces.models import Space


class Favourite(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="favourites", db_index=False)
    space = models.ForeignKey(Space, models.CASCADE, related_name="favourites")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "space"], name="favourite_unique")]
