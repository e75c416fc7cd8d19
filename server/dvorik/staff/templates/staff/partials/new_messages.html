{% include "staff/partials/bubbles.html" %}
{% include "staff/partials/message_poller.html" with last_message=rows|last %}
