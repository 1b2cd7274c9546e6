from django.db import models


class Voice(models.Model):
    """A downloadable voice. Every field but `is_published` is derived from its pack."""

    id = models.SlugField(primary_key=True)
    name = models.CharField(max_length=40)
    description = models.CharField(max_length=200, blank=True)
    version = models.PositiveSmallIntegerField()
    size = models.PositiveIntegerField(help_text="The size of the pack in bytes.")
    checksum = models.CharField(max_length=32, help_text="The MD5 of the pack, in hexadecimal.")
    pack = models.FileField(upload_to="voices")
    sample = models.FileField(upload_to="voices")
    is_published = models.BooleanField("published", default=True)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name
