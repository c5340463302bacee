{# Mail clients ignore style sheets and most layout properties, hence the tables and inline styles. #}
<!doctype html>
<html lang="{{ email.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{{ email.subject }}</title>
</head>
<body style="margin: 0; background: #000000">
  <table role="presentation" width="100%" cellspacing="0" cellpadding="0" bgcolor="#000000">
    <tr>
      <td align="center" style="padding: 32px 16px">
        <table role="presentation" width="100%" cellspacing="0" cellpadding="0"
               style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word; line-height: 1.5;
                      font-family: -apple-system, 'Segoe UI', Roboto, sans-serif">
          <tr>
            <td style="padding: 0 8px 16px; color: #ffffff; font-size: 20px; font-weight: 800">
              HARBOUR <span style="color: #ff6978">JAM</span>
            </td>
          </tr>
          <tr>
            <td bgcolor="#1c1c1e" style="padding: 24px; border-radius: 16px; color: #ffffff">
              <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ email.subject }}</h1>
              <p style="margin: 0; font-size: 16px; white-space: pre-line">{{ email.body }}</p>
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 8px 0; color: #b4b4ba; font-size: 13px">{{ email.footer }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
