{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block content_title %}{{ report.target_type|get_label:"report_target" }} · {{ report.reason|get_label:"report_reason" }}{% endblock %}
{% block content_subtitle %}{{ report.created_at|format_time }}{% endblock %}
{% block status %}{{ report.status|render_chip:"report_status" }}{% endblock %}

{% block primary %}
  <section class="card stack">
    <h2>{% blocktranslate with name=report.reporter|get_display_name %}Snapshot from the report by {{ name }}{% endblocktranslate %}</h2>
    {% include "staff/partials/snapshot.html" %}
  </section>

  <section class="card">
    <h2>{% translate "Reports about this" %}</h2>
    <ul class="rows">
      {% for related_report in page.items %}
        <li>
          <div class="grow">
            {{ related_report.reporter|render_user_link }} · {{ related_report.reason|get_label:"report_reason" }}
            <p class="user-text">{{ related_report.comment }}</p>
            <p class="row-note">
              {{ related_report.created_at|format_time }}
              {% if related_report != report %}· <a class="link" href="{% url 'staff:report' related_report.id %}">{% translate "Show its snapshot" %}</a>{% endif %}
            </p>
          </div>
          {{ related_report.status|render_chip:"report_status" }}
        </li>
      {% endfor %}
    </ul>
    {% include "staff/partials/pagination.html" %}
  </section>
{% endblock %}

{% block secondary %}
  {% if is_involved %}
    {% include "staff/partials/involvement_notice.html" %}
  {% elif report.status == "new" %}
    <section class="card stack">
      <h2>{% translate "Decision" %}</h2>
      <p class="text-subtle">{{ report.target_type|get_label:"hiding_effect" }} {% translate "Either choice closes every new report in the list." %}</p>
      {% if report.target_type == "space" %}
        {% include "staff/partials/action_form.html" with action="hide_content" form=forms.hide_content label=_("Take off the map") key="R" variant="danger-button" %}
      {% else %}
        {% include "staff/partials/action_form.html" with action="hide_content" label=_("Hide") key="R" variant="danger-button" %}
      {% endif %}
      {% include "staff/partials/action_form.html" with action="dismiss_reports" label=_("Dismiss") key="A" variant="neutral-button" %}
    </section>
    {% if report.reported_user.is_active %}
      {% include "staff/partials/suspension.html" with consequence=_("The reported content is hidden too.") %}
    {% endif %}
  {% endif %}
  {% if history %}
    <section class="card stack">
      <h2>{% translate "Author" %}</h2>
      {% include "staff/partials/person.html" with person=history.user %}
      {% include "staff/partials/user_facts.html" with account=history.user %}
      {% include "staff/partials/decisions.html" %}
    </section>
  {% endif %}
{% endblock %}
