"""The production settings behind infra's proxy configuration, with a real SMTP server."""

import email
import email.policy
import os
import socket
import ssl
import subprocess
import sys
from contextlib import suppress
from queue import Queue
from urllib.parse import urlsplit

import httpx
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from django.conf import settings
from django.db import connection

from testing.production_environment import ENVIRONMENT
from testing.waiting import TIMEOUT_SEC, wait_until

PROXY_CONFIGURATION = settings.BASE_DIR.parents[1] / "infra" / "haproxy" / "haproxy.cfg"
SMTP_LOGIN = (b"twonook", b"smtp-password")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    """Accepts mail only after STARTTLS and authentication."""

    def __init__(self, certificate):
        self.messages = Queue()
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(tls_context)
        self.controller = Controller(
            self,
            hostname="127.0.0.1",
            port=find_free_port(),
            ready_timeout=TIMEOUT_SEC,
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=lambda *arguments: AuthResult(success=arguments[-1] == SMTP_LOGIN),
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


class Deployment:
    def __init__(self, directory):
        self.ca_path, self.log_path = directory / "ca.pem", directory / "processes.log"
        self.url = f"https://127.0.0.1:{find_free_port()}"
        self.api_processes = []
        self._directory = directory
        self._processes = []

        authority = trustme.CA()
        authority.cert_pem.write_to_path(self.ca_path)
        certificate = authority.issue_cert("127.0.0.1")
        certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")
        self.smtp_server = SmtpServer(certificate)
        self.http = httpx.Client(
            base_url=self.url,
            verify=ssl.create_default_context(cafile=self.ca_path),
            timeout=TIMEOUT_SEC,
            trust_env=False,
        )

    def start(self):
        self.smtp_server.controller.start()
        self._start_process(sys.executable, "-m", "celery", "-A", "config", "worker", "-Pthreads")
        ports = [find_free_port(), find_free_port()]
        self.api_processes = [
            self._start_process(sys.executable, "manage.py", "serve", f"--port={port}")
            for port in ports
        ]
        wait_until(lambda: all(self._is_healthy(f"http://127.0.0.1:{port}") for port in ports))

        servers_path = self._directory / "servers.cfg"
        server_lines = [f"  server api-{port} 127.0.0.1:{port}\n" for port in ports]
        servers_path.write_text("".join(["backend api\n", *server_lines]))
        self._start_process("haproxy", "-f", PROXY_CONFIGURATION, "-f", servers_path)
        wait_until(lambda: self._is_healthy(self.url))

    def stop(self):
        self.http.close()
        for process in self._processes:
            process.kill()
            process.wait()
        self.smtp_server.controller.stop()

    def _is_healthy(self, url):
        with suppress(httpx.TransportError):
            return self.http.get(f"{url}/health").is_success
        return False

    def _start_process(self, *command):
        with self.log_path.open("a") as log:
            process = subprocess.Popen(  # noqa: S603
                command,
                cwd=settings.BASE_DIR,
                env=self._build_environment(),
                stdout=log,
                stderr=log,
            )
        self._processes.append(process)
        return process

    def _build_environment(self):
        database_url = urlsplit(settings.DATABASE_URL)
        database_name = connection.settings_dict["NAME"]
        return ENVIRONMENT | {
            "PATH": os.environ["PATH"],
            "SSL_CERT_FILE": str(self.ca_path),
            "PUBLIC_URL": self.url,
            "DATABASE_URL": f"postgres://{database_url.netloc}/{database_name}?{database_url.query}",
            "DATABASE_POOL_SIZE": "3",
            "REDIS_URL": settings.REDIS_URL,
            "REDIS_KEY_PREFIX": settings.REDIS_KEY_PREFIX,
            "BLOB_DIRECTORY": str(self._directory / "blobs"),
            "EMAIL_HOST": "127.0.0.1",
            "EMAIL_PORT": str(self.smtp_server.controller.port),
            "EMAIL_HOST_USER": SMTP_LOGIN[0].decode(),
            "EMAIL_HOST_PASSWORD": SMTP_LOGIN[1].decode(),
            "RATE_LIMIT_SIGN_IN_ATTEMPT_PER_IP": "2,60",
            "PUBLIC_HOST": "127.0.0.1",
            "LISTEN_ADDRESS": urlsplit(self.url).netloc,
            "CERTIFICATE_FILE": str(self._directory / "server.pem"),
        }
