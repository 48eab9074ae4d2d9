from celery import shared_task

from accounts.emails import build_sign_in_email


# smtplib's exceptions are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=5)
def send_sign_in_email(address: str, code: str, locale: str) -> None:
    build_sign_in_email(address, code, locale).send()
