{# Mail clients need tables and inline styles. #}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ store_name }}, {{ day }}</title>
</head>
<body style="margin: 0; padding: 16px; background: #f1f5f9;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 20px;">
    <tr>
      <td style="padding: 24px; color: #0f172a; font: 15px/1.4 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; word-break: break-word;">
        <h1 style="margin: 0; font-size: 22px;">{{ store_name }}</h1>
        <p style="margin: 0 0 16px; color: #475569;">{{ day }}</p>
        <div style="padding: 16px; border-radius: 16px; background: #eef2ff; color: #3730a3;">
          <div style="font-size: 12px; font-weight: 700; letter-spacing: 0.8px;">NET SALES</div>
          <div style="font-size: 34px; font-weight: 800;">{{ net_sales }}</div>
          <div>{% include "summaries/order_count.txt" %}</div>
        </div>
        {% for section in sections %}
        <h2 style="margin: 24px 0 4px; color: #475569; font-size: 12px; letter-spacing: 0.8px;">{{ section.title|upper }}</h2>
        <table width="100%" cellpadding="0" cellspacing="0">
          {% for label, value in section.rows %}
          <tr>
            <th scope="row" align="left" style="padding: 8px 12px 8px 0; border-bottom: 1px solid #e2e8f0; font-weight: 400;">{{ label }}</th>
            <td align="right" style="border-bottom: 1px solid #e2e8f0; font-weight: 700; white-space: nowrap;">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endfor %}
        <p style="margin: 24px 0 0; color: #475569; font-size: 13px;">{% include "summaries/footer.txt" %}</p>
      </td>
    </tr>
  </table>
</body>
</html>
