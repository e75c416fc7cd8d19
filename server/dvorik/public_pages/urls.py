from django.urls import path

from dvorik.public_pages.shared_space import render_shared_space
from dvorik.public_pages.views import render_page

urlpatterns = [
    path("delete-account", render_page, {"template_name": "delete_account.html"}),
    path("privacy", render_page, {"template_name": "{language}/privacy.html"}),
    path("terms", render_page, {"template_name": "{language}/terms.html"}),
    path("s/<uuid:space_id>", render_shared_space),
]
