<!doctype html>
<html lang="{{ locale }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ heading }}</title>
  </head>
  <body style="margin: 0; background: #07211f">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#07211f">
      <tr>
        <td style="padding: 48px 24px">
          <div
            dir="{{ direction }}"
            style="
              max-width: 420px;
              margin: 0 auto;
              color: #f7eee2;
              font-family: system-ui, Helvetica, Arial, sans-serif;
            "
          >
            <p style="margin: 0 0 48px; font-size: 20px; font-weight: 700">
              <span dir="ltr">Twonook<span style="color: #ff9273">.</span></span>
            </p>
            <h1 style="margin: 0 0 12px; font-size: 32px; line-height: 36px">{{ heading }}</h1>
            <p style="margin: 0 0 28px; color: #a3b5ad; font-size: 16px; line-height: 22px">
              {{ instructions }}
            </p>
            <p
              dir="ltr"
              style="
                margin: 0 0 28px;
                padding: 24px 0;
                border-radius: 14px;
                background: #0f302d;
                color: #ff9273;
                font-size: 40px;
                font-weight: 700;
                letter-spacing: 8px;
                text-align: center;
              "
            >
              {{ code }}
            </p>
            <p style="margin: 0; color: #a3b5ad; font-size: 13px; line-height: 18px">
              {{ warning }}
            </p>
          </div>
        </td>
      </tr>
    </table>
  </body>
</html>
