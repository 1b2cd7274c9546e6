{% if error_message %}
<p class="error" id="error" role="alert">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" /><path d="M12 8v4m0 4h.01" />
  </svg>
  {{ error_message }}
</p>
{% endif %}
