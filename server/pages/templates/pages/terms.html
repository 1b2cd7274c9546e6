{% extends "pages/base.html" %}

{% block title %}Terms of use{% endblock %}

{% block content %}
<h1>Terms of use</h1>
<p class="secondary">
  Roundcall is provided by {{ operator_name }} (“we”). By using it you agree to these terms.
</p>

<dl class="card">
  <dt>For solo practice</dt>
  <dd>Roundcall gives no medical advice, certifies no skill and doesn't replace a coach.</dd>
  <dt>Premium renews automatically</dt>
  <dd>You see the price and terms first, and you can cancel at any time in your store.</dd>
  <dt>What you build is yours</dt>
  <dd>Nothing is deleted when Premium ends.</dd>
</dl>

<h2>Train safely</h2>
<p>
  Striking is hard exercise and can cause injury. You train at your own risk. Ask a doctor first if
  you're unsure that it's safe for you. Clear the space around you, warm up, and stop if you feel
  pain, dizziness or unusual shortness of breath. Don't use the callouts on another person.
</p>
<p>You must be at least 13. If you're under 18, you need a parent's or guardian's permission.</p>

<h2>Premium</h2>
<p>
  Browsing and completing one Starter Workout are free. Other workouts, the generator, your own
  workouts and combinations, finish imports and the camp need Premium.
</p>
<ul>
  <li>Apple or Google charges your store account the price shown before you buy.</li>
  <li>
    The subscription renews for the same period until you cancel. In the App Store, cancel at least
    24 hours before the period ends.
  </li>
  <li>A free trial, if offered, becomes a paid subscription unless you cancel before it ends.</li>
  <li>After you cancel, Premium lasts until the end of the period you paid for.</li>
  <li>The store handles refunds under its own rules.</li>
</ul>
<p>
  Deleting the app or your account doesn't cancel Premium. {% include "pages/cancel_links.html" %}
</p>

<h2>Your account</h2>
<p>
  An account is optional. Anyone who can read your email can sign in as you, so keep it secure. A
  subscription belongs to one account at a time: the last one it was linked to. We may close an
  account that's used for fraud or to disrupt the service. The
  <a href="{% url 'privacy' %}">privacy policy</a> says what we keep.
</p>

<h2>Content</h2>
<p>
  You may use the app and its workouts, drawings and voices for your own training. You may not
  resell them. The trainers are invented and their voices are synthetic.
</p>
<p>
  Finish studies describe public events from published reports. They include no footage, and no
  fighter or promotion named in them endorses Roundcall.
</p>

<h2>Our responsibility</h2>
<p>
  Roundcall is provided as it is, and may change or be unavailable. As far as the law allows, we
  aren't liable for injury, damage or lost data that comes from using it. Nothing here limits
  rights that consumer law gives you. Your app store's own terms also apply.
</p>

<h2>Changes and contact</h2>
<p>
  We publish any change to these terms on this page. For questions, write to
  <a href="mailto:{{ support_email }}">{{ support_email }}</a>.
</p>
{% endblock %}
