from django.urls import path
from django.views.generic import TemplateView

from pages import views

urlpatterns = [
    path("privacy", TemplateView.as_view(template_name="pages/privacy.html"), name="privacy"),
    path("terms", TemplateView.as_view(template_name="pages/terms.html"), name="terms"),
    path("account/delete", views.RequestDeletionView.as_view(), name="request-deletion"),
    path("account/delete/confirm", views.ConfirmDeletionView.as_view(), name="confirm-deletion"),
]
