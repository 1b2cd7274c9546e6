import factory

from accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    email = factory.Sequence(lambda index: f"athlete{index}@example.com")
    password = factory.django.Password(None)

    class Meta:
        model = User
