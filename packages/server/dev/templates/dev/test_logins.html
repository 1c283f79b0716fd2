<!doctype html>
<!-- The development identity provider's login page. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ company_name }} login</title>
    <style>
      :root { color-scheme: light dark; font-family: system-ui, sans-serif; }
      body { max-width: 400px; margin: 0 auto; padding: 64px 24px 24px; }
      h1 { margin: 0 0 8px; font-size: 26px; }
      p { margin: 0 0 28px; line-height: 1.4; }
      p, small { color: light-dark(#5f6368, #aeaeb2); }
      button {
        display: block; width: 100%; margin-bottom: 10px; padding: 14px 16px; cursor: pointer;
        border: 1px solid light-dark(#dadce0, #48484a); border-radius: 10px;
        background: none; font: inherit; text-align: left; overflow-wrap: anywhere;
      }
      button:first-child, button:hover { border-color: #12805c; background: #12805c14; }
      button:last-child { border: 0; text-align: center; }
      small { display: block; margin-top: 2px; font-size: 14px; }
    </style>
  </head>
  <body>
    <h1>{{ company_name }}</h1>
    <p>This local page stands in for the company's login. Choose a test account.</p>
    <form method="post">
      {% if is_new_user %}
      <button name="email" value="{{ login_hint }}">
        <b>New account</b> <small>{{ login_hint }}</small>
      </button>
      {% endif %}
      {% for user in users %}
      <button name="email" value="{{ user.email }}">
        <b>{{ user.display_name }}</b>
        <small>{{ user.email }}{% if not user.home %} · starts with onboarding{% endif %}</small>
      </button>
      {% endfor %}
      <button>Cancel</button>
    </form>
  </body>
</html>
