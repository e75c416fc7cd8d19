{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block pretitle %}{% if not position %}{% translate "Space" %} #{{ space.id|shorten_id }}{% endif %}{% endblock %}
{% block content_title %}{{ space.title|default:"—" }}{% endblock %}
{% block content_subtitle %}{{ space.address }}{% endblock %}
{% block status %}{{ space.status|render_chip:"space_status" }}{% endblock %}

{% block primary %}
  {% include "staff/partials/duplicate_notices.html" %}
  {% if space.reject_reason %}
    <p class="notice error">{% render_icon "block" %} <span><strong class="block">{% translate "The reason, as the owner sees it" %}</strong><span class="user-text">{{ space.reject_reason }}</span></span></p>
  {% endif %}
  {% if space.current_revision.status == "pending" %}
    <p class="notice primary">{% render_icon "difference" %} <a class="link" href="{% url 'staff:spacerevision' space.current_revision_id %}">{% translate "Changed terms are waiting for review" %}</a></p>
  {% endif %}
  {% if space.current_content_change.status == "pending" %}
    <p class="notice primary">{% render_icon "photo_library" %} <a class="link" href="{% url 'staff:contentchange' space.current_content_change_id %}">{% translate "Changed text and photos are waiting for review" %}</a></p>
  {% endif %}

  <div class="side-by-side">
    {% if photos %}
      <section class="card stack">
        <h2>{% translate "Photos" %}</h2>
        {% include "staff/partials/photos.html" %}
      </section>
    {% endif %}
    <section class="card stack">
      <h2>{% translate "Location" %}</h2>
      {% include "staff/partials/map.html" with location=space %}
    </section>
  </div>
  <section class="card stack">
    <h2>{% translate "Terms" %}</h2>
    {% include "staff/partials/space_facts.html" %}
  </section>
  {% if documents %}
    <section class="card stack">
      <h2>{% translate "Documents" %}</h2>
      {% include "staff/partials/documents.html" %}
    </section>
  {% endif %}
  {# A decision has the side column to itself, so that all of it stays in view. #}
  {% if space.status == "pending" %}{% include "staff/partials/owner_history.html" %}{% endif %}
{% endblock %}

{% block secondary %}
  {% if space.status == "pending" %}
    {% include "staff/partials/decision.html" with approval="approve_listing" rejection="reject_listing" rejection_form=forms.reject_listing hidden_name="version" hidden_value=space.version %}
  {% else %}
    {% include "staff/partials/owner_history.html" %}
  {% endif %}
  {% if is_published and space.owner != user %}
    <details class="card" {% if forms.unpublish_space.is_bound %}open{% endif %}>
      <summary>{% translate "Take off the map" %}</summary>
      <div class="stack">
        <p class="text-subtle">{% translate "Paid bookings stay, and unpaid ones are cancelled. The owner can fix the listing and resubmit it." %}</p>
        {% include "staff/partials/action_form.html" with action="unpublish_space" form=forms.unpublish_space label=_("Take off the map") variant="danger-button" %}
        {% include "staff/partials/language_hint.html" %}
      </div>
    </details>
  {% endif %}
{% endblock %}
