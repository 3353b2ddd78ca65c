<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test gateway</title>
  <style>
    body { font: 16px/1.5 system-ui; max-width: 360px; margin: 48px auto; padding: 0 20px; }
    input, button { font: inherit; width: 100%; box-sizing: border-box; padding: 14px; margin: 8px 0; }
  </style>
  <p>Test gateway · {{ checkout.payee_name }}</p>
  <h1>{{ amount }}</h1>
  {% if is_finished %}
  <p role="status">{{ "Payment declined" if decline_reason else "Payment approved" }}</p>
  <a href="{{ checkout.return_url }}">Back to Varanda</a>
  {% else %}
  <form method="post">
    {% if checkout.method == "card" %}
    <label>Card number <input name="cardNumber" inputmode="numeric" required></label>
    <p>4242 4242 4242 4242 is approved.<br>4000 0000 0000 9995 is declined.</p>
    {% endif %}
    <button type="submit">Pay</button>
  </form>
  {% endif %}
</html>
