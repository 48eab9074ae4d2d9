import gettext
import subprocess

import pytest
from django.utils import translation

from accounts.emails import build_sign_in_email
from accounts.locales import DEFAULT_LOCALE, LOCALES

pytestmark = pytest.mark.parametrize("locale", sorted(set(LOCALES) - {DEFAULT_LOCALE}))


@pytest.fixture
def catalog(locale, settings, tmp_path):
    """Compiles the locale's catalog, as the Dockerfile does. A changed placeholder fails that."""
    relative_directory = f"{translation.to_locale(locale)}/LC_MESSAGES"
    source_path = settings.BASE_DIR / "locale" / relative_directory / "django.po"
    output_path = tmp_path / relative_directory / "django.mo"
    output_path.parent.mkdir(parents=True)
    subprocess.run(["msgfmt", "--check-format", "-o", output_path, source_path], check=True)  # noqa: S603, S607
    settings.LOCALE_PATHS = [tmp_path]
    with output_path.open("rb") as file:
        return gettext.GNUTranslations(file)


def test_every_message_is_translated(catalog, settings):
    lines = (settings.BASE_DIR / "locale/en/LC_MESSAGES/django.po").read_text().splitlines()
    messages = [line.split('"')[1] for line in lines if line.startswith("msgid ")]

    assert [message for message in messages if catalog.gettext(message) == message] == []


def test_sign_in_email_uses_the_locale(catalog, locale):
    message = build_sign_in_email("ina@example.com", "042917", locale)

    assert message.subject == catalog.gettext("%(code)s is your Twonook code") % {"code": "042917"}
