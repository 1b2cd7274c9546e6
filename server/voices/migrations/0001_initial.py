from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Voice",
            fields=[
                ("id", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=40)),
                ("description", models.CharField(blank=True, max_length=200)),
                ("version", models.PositiveSmallIntegerField()),
                ("size", models.PositiveIntegerField(help_text="The size of the pack in bytes.")),
                (
                    "checksum",
                    models.CharField(
                        help_text="The MD5 of the pack, in hexadecimal.", max_length=32
                    ),
                ),
                ("pack", models.FileField(upload_to="voices")),
                ("sample", models.FileField(upload_to="voices")),
                ("is_published", models.BooleanField(default=True, verbose_name="published")),
            ],
            options={
                "ordering": ["name"],
            },
        ),
    ]
