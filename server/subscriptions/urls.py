from django.urls import path

from subscriptions import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("purchases", views.PurchasesView.as_view()),
    path("notifications/app-store", views.AppStoreNotificationView.as_view()),
    path("notifications/play-store", views.PlayStoreNotificationView.as_view()),
]
