from django.contrib import admin
from django.urls import include, path

from common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("admin/", admin.site.urls),
    path("", include("accounts.urls")),
    path("", include("pages.urls")),
    path("", include("subscriptions.urls")),
    path("", include("voices.urls")),
]

handler404 = "common.views.handle_not_found"
