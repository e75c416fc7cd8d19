{% load i18n staff %}

<p class="notice warning">{% render_icon "front_hand" %} {% translate "You are involved in this, so another moderator has to decide." %}</p>
