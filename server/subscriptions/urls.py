from django.urls import path

from subscriptions import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("purchases", views.PurchasesView.as_view()),
]
