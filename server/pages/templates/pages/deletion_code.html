{% extends "pages/base.html" %}

{% block title %}Enter your code{% endblock %}

{% block content %}
<h1>Enter your code</h1>
<p class="secondary">
  We sent it to <strong>{{ email }}</strong>. It works for {{ lifetime_minutes }} minutes. Deleting
  your account can't be undone.
</p>

<form class="card" method="post" action="{% url 'confirm-deletion' %}" novalidate>
  {% csrf_token %}
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" class="code" required autofocus
    inputmode="numeric" autocomplete="one-time-code"
    {% if error_message %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% include "pages/field_error.html" %}
  <button class="primary">Delete my account</button>
  <button formaction="{% url 'request-deletion' %}">Send a new code</button>
</form>
{% endblock %}
