from typing import Any

from django.http import Http404, HttpResponse
from django.shortcuts import redirect

from dvorik.staff.pagination import get_page
from dvorik.staff.queues.registry import QUEUE_CLASSES
from dvorik.staff.views.base import ConsolePage

QUEUE_CLASSES_BY_SLUG = {queue_class.slug: queue_class for queue_class in QUEUE_CLASSES}


class DashboardPage(ConsolePage):
    template_name = "staff/pages/dashboard.html"


class QueuePage(ConsolePage):
    template_name = "staff/pages/queue.html"

    def render_to_response(self, context: dict[str, Any], **kwargs: Any) -> HttpResponse:
        # Decisions shorten the list, and an emptied later page would claim that nothing waits.
        if context["page"].number > 1 and not context["rows"]:
            return redirect(self.request.path)
        return super().render_to_response(context, **kwargs)

    def get_page_context(self) -> dict[str, Any]:
        if self.kwargs["slug"] not in QUEUE_CLASSES_BY_SLUG:
            raise Http404("slug names no queue")
        queue = QUEUE_CLASSES_BY_SLUG[self.kwargs["slug"]](self.moderator)
        items, finished_items = queue.get_ordered_items(), queue.get_finished_items()
        if finished_items is not None and self.request.GET.get("tab") == "finished":
            items = finished_items
        page = get_page(self.request, items)
        return {
            "current_queue": queue,
            "has_tabs": finished_items is not None,
            "is_finished_tab": items is finished_items,
            "page": page,
            "rows": [queue.build_row(item) for item in page.items],
        }
