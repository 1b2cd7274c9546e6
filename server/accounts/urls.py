from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
