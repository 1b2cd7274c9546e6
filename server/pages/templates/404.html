{% extends "pages/base.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
<h1>Page not found</h1>
<p class="secondary">Check the address, or choose a page below.</p>
{% endblock %}
