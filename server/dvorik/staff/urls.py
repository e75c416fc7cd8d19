from django.contrib.auth.views import LogoutView
from django.urls import include, path, re_path
from django.views.decorators.cache import never_cache
from django.views.generic import RedirectView
from django.views.i18n import set_language

from dvorik.staff.site import require_moderator, site
from dvorik.staff.views.audit import AuditLogPage
from dvorik.staff.views.base import NotFoundPage
from dvorik.staff.views.bookings import BookingPage
from dvorik.staff.views.disputes import DisputePage
from dvorik.staff.views.documents import serve_document
from dvorik.staff.views.listings import ContentChangePage, RevisionPage, SpacePage
from dvorik.staff.views.map import render_map
from dvorik.staff.views.payouts import PayoutsPage
from dvorik.staff.views.queues import DashboardPage, QueuePage
from dvorik.staff.views.reports import ReportPage
from dvorik.staff.views.search import SearchPage
from dvorik.staff.views.sign_in import CodePage, CredentialsPage, PasswordChangePage
from dvorik.staff.views.threads import ThreadPage, render_earlier_messages, render_new_messages
from dvorik.staff.views.users import UserPage

# The page of one row is named after its model, which is how the audit log links to it.
MODERATOR_ROUTES = [
    ("", DashboardPage.as_view(), "index"),
    ("queues/<slug:slug>", QueuePage.as_view(), "queue"),
    ("spaces/<uuid:target_id>", SpacePage.as_view(), "space"),
    ("revisions/<uuid:target_id>", RevisionPage.as_view(), "spacerevision"),
    ("content-changes/<uuid:target_id>", ContentChangePage.as_view(), "contentchange"),
    ("disputes/<uuid:target_id>", DisputePage.as_view(), "dispute"),
    ("reports/<uuid:target_id>", ReportPage.as_view(), "report"),
    ("threads/<uuid:target_id>", ThreadPage.as_view(), "thread"),
    ("threads/<uuid:thread_id>/new-messages", render_new_messages, "new_messages"),
    ("threads/<uuid:thread_id>/earlier-messages", render_earlier_messages, "earlier_messages"),
    ("bookings/<uuid:target_id>", BookingPage.as_view(), "booking"),
    ("users/<uuid:target_id>", UserPage.as_view(), "user"),
    ("payouts/<uuid:target_id>", PayoutsPage.as_view(), "payouts"),
    ("documents/<uuid:upload_id>", serve_document, "document"),
    ("map", render_map, "map"),
    ("search", SearchPage.as_view(), "search"),
    ("audit-log", AuditLogPage.as_view(), "audit_log"),
    ("password", PasswordChangePage.as_view(), "password_change"),
]

console_patterns = [
    path("sign-in", never_cache(CredentialsPage.as_view()), name="login"),
    path("sign-in/code", never_cache(CodePage.as_view()), name="code"),
    path("sign-out", LogoutView.as_view(next_page="staff:login"), name="logout"),
    path("language", set_language, name="language"),
    *(path(route, require_moderator(view), name=name) for route, view, name in MODERATOR_ROUTES),
    re_path("", require_moderator(NotFoundPage.as_view())),
]

urlpatterns = [
    path("staff", RedirectView.as_view(pattern_name="staff:index")),
    path("staff/", include((console_patterns, "admin"), namespace=site.name)),
]
