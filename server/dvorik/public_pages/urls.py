from django.urls import path
from django.views.decorators.http import require_safe

from dvorik.public_pages.shared_space import render_shared_space
from dvorik.public_pages.views import render_page

serve_page = require_safe(render_page)

urlpatterns = [
    path("delete-account", serve_page, {"template_name": "delete_account.html"}),
    path("privacy", serve_page, {"template_name": "{language}/privacy.html"}),
    path("terms", serve_page, {"template_name": "{language}/terms.html"}),
    path("s/<uuid:space_id>", require_safe(render_shared_space)),
]
