{% extends "pages/base.html" %}

{% block title %}Account deleted{% endblock %}

{% block content %}
<h1>Account deleted</h1>
<p class="secondary">
  There is now no Roundcall account for <strong>{{ email }}</strong>, and every phone is signed out.
</p>

<dl class="card">
  <dt>Still subscribed?</dt>
  <dd>The store keeps billing you. {% include "pages/cancel_links.html" %}</dd>
  <dt>You can keep training</dt>
  <dd>The app works without an account, and your history is still on your phone.</dd>
</dl>
{% endblock %}
