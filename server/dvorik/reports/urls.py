from django.urls import path

from dvorik.reports.views import ReportListView

urlpatterns = [path("reports", ReportListView.as_view())]
