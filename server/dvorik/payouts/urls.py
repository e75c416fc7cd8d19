from django.urls import path

from dvorik.payouts import views

urlpatterns = [
    path("owner/earnings", views.EarningsView.as_view()),
    path("owner/earnings/month", views.MonthReportView.as_view()),
    path("owner/earnings/export", views.ExportLinkView.as_view()),
    path("owner/earnings/export/<str:token>", views.ExportView.as_view(), name="earnings_export"),
    path("owner/payouts", views.PayoutListView.as_view()),
    path("owner/payout-account", views.PayoutAccountView.as_view()),
    path("owner/payout-account/code", views.PayoutAccountCodeView.as_view()),
]
