{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Roundcall</title>
    <link rel="icon" href="{% static 'pages/icon.png' %}">
    <link rel="stylesheet" href="{% static 'pages/pages.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'pages/icon.png' %}" alt="" width="40" height="40">
      Roundcall
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="Pages">
        <a href="{% url 'privacy' %}">Privacy</a>
        <a href="{% url 'terms' %}">Terms</a>
        <a href="{% url 'request-deletion' %}">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
