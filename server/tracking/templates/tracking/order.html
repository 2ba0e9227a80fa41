{% load tz %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{{ status.title }}</title>
    {% if not status.is_final %}
    <noscript><meta http-equiv="refresh" content="15" /></noscript>
    {% endif %}
    <!-- prettier-ignore -->
    {% if not is_poll %}<style nonce="{{ nonce }}">{% include "tracking/order.css" %}</style>{% endif %}
  </head>
  <body aria-live="polite">
    <main class="{{ status.tone }}" data-final="{{ status.is_final }}">
      <header>
        <svg viewBox="0 0 96 96" fill="none" aria-hidden="true">
          <rect width="96" height="96" rx="26" fill="#4F46E5" />
          <circle cx="48" cy="48" r="21" stroke="#F7C96B" stroke-width="22" />
          <path d="M50 23h.1M58 30h.1M65 28h.1M66 38h.1M73 41h.1M68 48h.1M43 29h.1M72 55h.1M51 32h.1" stroke="#312E81" stroke-width="3.8" stroke-linecap="round" />
        </svg>
        <span>{% firstof order.store_name "Your order" %}</span>
      </header>
      <section>
        {% if order %}
        <div class="order">
          <p class="label">Order</p>
          <p class="number">#{{ order.number }}</p>
          {% if order.provisional_number %}
          <p>Also called L{{ order.provisional_number }}</p>
          {% endif %}
        </div>
        {% endif %}
        <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
          {% if status.icon == "check" %}
          <path d="M4.5 12.5l5 5 10-11" />
          {% elif status.icon == "cross" %}
          <path d="M6 6l12 12M18 6L6 18" />
          {% elif status.icon == "bagel" %}
          <circle cx="12" cy="12" r="10" />
          <circle cx="12" cy="12" r="2.5" />
          <path d="M11 6h.01M15.5 7h.01M18 11h.01" />
          {% else %}
          <circle cx="12" cy="12" r="10" />
          <path d="M12 6.5V12l4 2" />
          {% endif %}
        </svg>
        <h1>{{ status.title }}</h1>
        <p>{{ status.message }}</p>
        {% if order.due_at and status.step_count and not status.is_final %}
        <!-- prettier-ignore -->
        <p class="pickup">Pickup {{ order.due_at|timezone:order.time_zone|date:"D, M j, g:i A" }}</p>
        {% endif %}
        <div class="steps">
          {% if status.step_count is not None %}
          <ol>
            {% for label in step_labels %}
            <!-- prettier-ignore -->
            <li class="{% if forloop.counter <= status.step_count %}reached{% endif %}" aria-current="{% if forloop.counter == status.step_count %}step{% endif %}">{{ label }}</li>
            {% endfor %}
          </ol>
          {% endif %}
        </div>
      </section>
      {% if not status.is_final %}
      <p class="note">This page updates by itself.</p>
      {% endif %}
    </main>
    <p id="connection" class="note" role="status" hidden>No connection. Trying again…</p>
    <!-- prettier-ignore -->
    {% if not is_poll %}<script nonce="{{ nonce }}">{% include "tracking/poll.js" %}</script>{% endif %}
  </body>
</html>
