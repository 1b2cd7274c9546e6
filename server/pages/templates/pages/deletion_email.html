{% extends "pages/base.html" %}

{% block title %}Delete account{% endblock %}

{% block content %}
<h1>Delete account</h1>
<p class="secondary">We'll email you a code to confirm it's you. You don't need the app.</p>

<form class="card" method="post" action="{% url 'request-deletion' %}" novalidate>
  {% csrf_token %}
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" required
    autocomplete="email" autocapitalize="none" placeholder="name@example.com"
    {% if error_message %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% include "pages/field_error.html" %}
  <button class="primary">Email me a code</button>
</form>

<dl class="card">
  <dt>What's deleted</dt>
  <dd>Your email address, sign-ins and subscription record. This can't be undone.</dd>
  <dt>What stays</dt>
  <dd>Your workouts and history, which are only on your phone.</dd>
  <dt>Premium isn't cancelled</dt>
  <dd>The store keeps billing you. {% include "pages/cancel_links.html" %}</dd>
</dl>
{% endblock %}
