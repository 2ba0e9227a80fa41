import uuid

from django.db import models


class Photo(models.Model):
    # Random, because it is the only credential that the photo's public address needs.
    key = models.UUIDField(unique=True, default=uuid.uuid4, editable=False)
    store = models.ForeignKey("stores.Store", on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)
