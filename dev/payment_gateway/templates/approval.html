<!doctype html>
<html lang="{{ entry.locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts[entry.status] }}</title>
    <style>
      body { margin: 0; background: #eef1f6; color: #16202e; font: 16px/1.4 system-ui, sans-serif; }
      aside { padding: 8px 16px; background: #fcf0d2; color: #6b4600; text-align: center; }
      main { max-width: 360px; margin: 24px auto; padding: 24px; border-radius: 16px; background: #fff; }
      h1 { margin: 4px 0 16px; font-size: 24px; }
      p { margin: 0; color: #55606f; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 12px 0; border-top: 1px solid #dde2ea; font-weight: inherit; text-align: left; }
      td { text-align: right; }
      tfoot { font-weight: 700; }
      button { width: 100%; height: 52px; margin-top: 12px; border: 0; border-radius: 12px; background: #eef1f6; color: inherit; font: inherit; font-weight: 600; }
      button[value='paid'] { background: #1d4ed8; color: #fff; }
      @media (max-width: 440px) { main { margin: 16px; } }
    </style>
  </head>
  <body>
    <aside>{{ texts.notice }}</aside>
    <main>
      <p>{{ texts.order }} {{ entry.order_number }}</p>
      <h1>{{ texts[entry.status] }}</h1>
      {% if entry.status == "pending" %}
      <table>
        {% for cents in instalments %}
        <tr><th scope="row">{{ texts.due_dates[loop.index0] }}</th><td>{{ format_money(cents) }}</td></tr>
        {% endfor %}
        <tfoot>
          <tr><th scope="row">{{ texts.total }}</th><td>{{ format_money(entry.amount_cents) }}</td></tr>
        </tfoot>
      </table>
      <form method="post">
        <button name="decision" value="paid">{{ texts.approve }}</button>
        <button name="decision" value="declined">{{ texts.decline }}</button>
      </form>
      {% else %}
      <p>{{ texts.done }}</p>
      {% endif %}
    </main>
  </body>
</html>
