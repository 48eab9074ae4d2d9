from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext


def build_sign_in_email(address: str, code: str, locale: str) -> EmailMultiAlternatives:
    with translation.override(locale.lower()):
        subject = gettext("%(code)s is your Twonook code") % {"code": code}
        heading = gettext("Your sign-in code")
        instructions = gettext("Enter this code in Twonook. It works for 10 minutes.")
        warning = gettext(
            "Never share this code, not even with your partner. "
            "If you didn't ask for it, you can ignore this email."
        )
        direction = "rtl" if translation.get_language_bidi() else "ltr"

    html = render_to_string(
        "accounts/sign_in_email.html",
        {
            "locale": locale,
            "direction": direction,
            "heading": heading,
            "instructions": instructions,
            "code": code,
            "warning": warning,
        },
    )
    message = EmailMultiAlternatives(
        subject=subject,
        body="\n\n".join([heading, code, instructions, warning]),
        to=[address],
        headers={"Auto-Submitted": "auto-generated", "Content-Language": locale},
    )
    message.attach_alternative(html, "text/html")
    return message
