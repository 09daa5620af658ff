<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f4f7f9; color: #101418; font: 16px/1.4 sans-serif">
    <div style="max-width: 520px; margin: auto; padding: 24px; background: #ffffff; border-radius: 14px">
      <h1 style="margin-top: 0; font-size: 20px">{{ subject }}</h1>
      {% for section in sections %}
      <p>
        {% if section.title %}<strong dir="auto">{{ section.title }}</strong><br />{% endif %}
        <span dir="auto">{{ section.text }}</span>
      </p>
      {% endfor %}
      <p style="margin-bottom: 0; color: #5a6873; font-size: 13px">{{ footer }}</p>
    </div>
  </body>
</html>
