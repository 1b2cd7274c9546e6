from django.contrib.postgres.fields import ArrayField
from django.db import models


class RateLimitCounter(models.Model):
    """The recent requests of one identifier in one scope of `settings.RATE_LIMITS`."""

    key = models.CharField(primary_key=True, max_length=64)
    request_times = ArrayField(models.DateTimeField(), default=list)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
