{% extends "pages/base.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
<h1>Something went wrong</h1>
<p class="secondary">The problem is on our side. Try again in a few minutes.</p>
{% endblock %}
