{% extends "pages/base.html" %}

{% block title %}Privacy policy{% endblock %}

{% block content %}
<h1>Privacy policy</h1>
<p class="secondary">Roundcall is provided by {{ operator_name }} (“we”).</p>

<dl class="card">
  <dt>Your training stays on your phone</dt>
  <dd>The app never sends us your workouts, combinations or history.</dd>
  <dt>An account is optional</dt>
  <dd>It restores Premium on a new phone. It doesn't restore workouts.</dd>
  <dt>No ads, no tracking</dt>
  <dd>We don't sell your data or follow you across other apps.</dd>
</dl>

<h2>On your phone</h2>
<p>
  Your workouts, combinations, session history, camp progress, settings and reminders are stored
  only in the app. Deleting the app deletes them. Your phone's own backup (iCloud or Google) may
  include them, and we can't read that backup.
</p>
<p>The app doesn't use your microphone, camera, location, contacts or health data.</p>

<h2>If you sign in</h2>
<p>To sign you in and restore Premium, our server keeps:</p>
<dl class="card">
  <dt>Your email address</dt>
  <dd>With a random account ID and the time you joined, until you delete the account.</dd>
  <dt>A record of each sign-in</dt>
  <dd>A random ID and its expiry date, until you sign out, for up to a year.</dd>
  <dt>Your subscription</dt>
  <dd>The store, purchase ID, plan, status and expiry date, until you delete the account.</dd>
  <dt>Emailed codes</dt>
  <dd>Kept with your email address. A code works for 10 minutes and is erased within two hours.</dd>
  <dt>Request counts</dt>
  <dd>
    To stop abuse, we count recent requests under a scrambled form of your email address, account
    ID or IP address. A count is erased about a day after the last request.
  </dd>
</dl>
<p>
  We email you only the codes you ask for. If one can't be delivered, your address may appear in our
  server logs.
</p>

<h2>If you subscribe</h2>
<p>
  Apple or Google takes the payment. We never see your card or billing address. The store tells our
  server when a subscription starts, renews or ends, without saying who you are. If the
  subscription isn't linked to an account, we don't keep that notice.
</p>

<h2>Trainer voices</h2>
<p>
  Listing, sampling or downloading a voice contacts our server without your account. Like any
  request, it shows your IP address, which may appear in our server logs.
</p>

<h2>Crash reports</h2>
<p>
  The app reports crashes and errors to Firebase Crashlytics, a Google service, so we can fix them.
  A report has the failing code's location, the app version, your phone's model, system version and
  technical state, and a random installation ID. Crashlytics also counts app launches to work out
  how often crashes happen. Reports have no workout content or email address, and Google starts
  erasing them after 90 days.
</p>

<h2>Who else handles data</h2>
<p>
  Our hosting and email providers process data for us, only to run the service. Apple and Google
  handle purchases under their own policies. We disclose data to others only when the law requires
  it. The account deletion page sets one cookie, which protects its form.
</p>

<h2>Your choices</h2>
<p>
  Delete your account in the app under Me, or <a href="{% url 'request-deletion' %}">on the web</a>.
  Your email address, sign-ins and subscription record are removed from our database at once, and
  from backups as those expire. You can also ask us for a copy of your data, ask us to correct it,
  or complain to your local data protection authority.
</p>

<h2>Children</h2>
<p>Roundcall isn't meant for children under 13, and we don't knowingly keep their data.</p>

<h2>Contact</h2>
<p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
