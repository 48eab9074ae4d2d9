import logging
import re

EMAIL_ADDRESS_PATTERN = re.compile(r"[^\s@<>()\"]{1,64}@[\w-]+(?:\.[\w-]+)+")


class RedactingFormatter(logging.Formatter):
    """Removes the e-mail addresses that SMTP and database exceptions quote."""

    def format(self, record: logging.LogRecord) -> str:
        return EMAIL_ADDRESS_PATTERN.sub("[address]", super().format(record))
