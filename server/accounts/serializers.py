"""The rules of an email address and a code, for both the API and the deletion page."""

import re
import unicodedata

from rest_framework import serializers

from accounts.login_codes import CODE_LENGTH
from accounts.models import User, normalize_email

EMAIL_MESSAGE = "Enter an email address like name@example.com."
CODE_MESSAGE = f"Enter the {CODE_LENGTH} digits from the email."


class EmailSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(
        max_length=254, error_messages={"blank": EMAIL_MESSAGE, "invalid": EMAIL_MESSAGE}
    )

    def validate_email(self, email: str) -> str:
        return normalize_email(email)


class LoginCodeSerializer(EmailSerializer):
    code = serializers.CharField(
        help_text=f"{CODE_LENGTH} digits. Spaces and hyphens are ignored.",
        error_messages={"blank": CODE_MESSAGE},
    )

    def validate_code(self, code: str) -> str:
        # NFKC converts the full-width digits of East Asian keyboards.
        digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
            raise serializers.ValidationError(CODE_MESSAGE)
        return digits


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email"]


class SessionSerializer(serializers.Serializer[dict[str, object]]):
    token = serializers.CharField()
    user = UserSerializer()
