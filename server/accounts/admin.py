from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.admin import UserAdmin as BaseUserAdmin
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.models import User
from common.rate_limits import consume_rate_limit, get_client_address


class RateLimitedLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            consume_rate_limit("admin_logins_by_address", get_client_address(self.request))
        except Throttled as error:
            raise ValidationError("Too many attempts. Try again in a few minutes.") from error
        return super().clean()


admin.site.login_form = RateLimitedLoginForm
admin.site.site_header = admin.site.site_title = "Roundcall"
admin.site.site_url = None


@admin.register(User)
class UserAdmin(BaseUserAdmin[User]):
    list_display = ["email", "created_at", "is_active", "is_staff"]
    ordering = ["email"]
    search_fields = ["email"]
    readonly_fields = ["id", "created_at"]
    fieldsets = [
        (None, {"fields": ["id", "email", "created_at", "is_active"]}),
        ("Admin access", {"fields": ["password", "is_staff", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [(None, {"fields": ["email", "usable_password", "password1", "password2"]})]
