import smtplib

import pytest
from django.core import mail
from django.core.mail.backends import locmem

from accounts.emails import build_sign_in_email
from accounts.locales import LOCALES
from accounts.tasks import send_sign_in_email


@pytest.mark.parametrize("locale", LOCALES)
def test_subject_text_and_html_hold_the_code(locale):
    message = build_sign_in_email("ina@example.com", "042917", locale)

    assert "042917" in message.subject
    assert "042917" in message.body
    assert "042917" in message.alternatives[0].content


@pytest.mark.parametrize(("locale", "direction"), [("ar", "rtl"), ("he", "rtl"), ("de", "ltr")])
def test_html_follows_the_direction_of_the_language(locale, direction):
    html = build_sign_in_email("ina@example.com", "042917", locale).alternatives[0].content

    assert f'lang="{locale}" dir="{direction}"' in html


def test_smtp_failure_is_retried(monkeypatch):
    def fail_once(backend, messages):
        monkeypatch.undo()
        raise smtplib.SMTPServerDisconnected

    monkeypatch.setattr(locmem.EmailBackend, "send_messages", fail_once)

    send_sign_in_email.delay("ina@example.com", "042917", "en")

    assert len(mail.outbox) == 1
