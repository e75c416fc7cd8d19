"""Records of what the fakes sent. They are rows so that the API and the worker share them."""

from django.db import models


class SentSms(models.Model):
    phone = models.CharField(max_length=16, db_index=True)
    text = models.TextField()


class SentPush(models.Model):
    user_id = models.UUIDField(db_index=True)
    push_tokens = models.JSONField()
    payload = models.JSONField()
