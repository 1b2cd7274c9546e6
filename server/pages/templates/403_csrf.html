{% extends "pages/base.html" %}

{% block title %}Form expired{% endblock %}

{% block content %}
<h1>Form expired</h1>
<p class="secondary">Allow cookies for this site, then open the page again.</p>
{% endblock %}
