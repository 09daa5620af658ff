import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from shopbell.config import Settings
from shopbell.mail.schemas import MailContent
from shopbell.mail.smtp import (
    PermanentMailError,
    TemporaryMailError,
    build_connection_config,
    send_mail,
)
from tests.support.smtp import run_smtp_server

CONTENT = MailContent(recipient="lee@example.com", subject="Hello", sections=[], footer="")


@pytest.fixture
def build_config(settings):
    def build_config(smtp_url, **fields):
        values = dict(settings) | {"smtp_url": smtp_url} | fields
        return build_connection_config(Settings(_env_file=None, **values))

    return build_config


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate authority the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


async def test_smtps_uses_implicit_tls(build_config, tls_context):
    async with run_smtp_server(ssl=tls_context) as server:
        await send_mail(build_config(f"smtps://127.0.0.1:{server.port}"), CONTENT)

    assert len(server.messages) == 1


# aiosmtpd sets its own deprecated attribute on each successful login.
@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
async def test_percent_encoded_credentials_are_sent_after_starttls(build_config, tls_context):
    logins = []

    def record_login(server, session, envelope, mechanism, login):
        logins.append(tuple(login))
        return AuthResult(success=True)

    async with run_smtp_server(
        tls_context=tls_context, require_starttls=True, authenticator=record_login
    ) as server:
        url = f"smtp://bell%40example.com:p%2Fss@127.0.0.1:{server.port}?starttls=true"
        await send_mail(build_config(url), CONTENT)

    assert logins == [(b"bell@example.com", b"p/ss")]


async def test_required_starttls_does_not_fall_back_to_plain_text(build_config, smtp_server):
    config = build_config(f"smtp://127.0.0.1:{smtp_server.port}?starttls=true")

    with pytest.raises(TemporaryMailError, match="STARTTLS"):
        await send_mail(config, CONTENT)


async def test_refused_connection_is_temporary(build_config):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        config = build_config(f"smtp://127.0.0.1:{unlistening_socket.getsockname()[1]}")

        with pytest.raises(TemporaryMailError):
            await send_mail(config, CONTENT)


async def test_invalid_recipient_is_permanent(settings):
    content = CONTENT.model_copy(update={"recipient": "lee@example.com\r\nBcc: x@example.com"})

    with pytest.raises(PermanentMailError):
        await send_mail(build_connection_config(settings), content)


@pytest.mark.parametrize(
    ("smtp_url", "expected_port", "expected_starttls"),
    [
        ("smtp://mail.example.com", 587, True),
        ("smtp://mail.example.com:25?starttls=false", 25, False),
        ("smtps://mail.example.com", 465, False),
        ("smtp://localhost:1025", 1025, False),
    ],
)
def test_url_defaults(build_config, smtp_url, expected_port, expected_starttls):
    config = build_config(smtp_url)

    assert (expected_port, expected_starttls) == (config.MAIL_PORT, config.MAIL_STARTTLS)


@pytest.mark.parametrize("smtp_url", ["mail.example.com", "smtp://", "smtp://user:p/ss@host"])
def test_malformed_url_is_refused_at_startup(build_config, smtp_url):
    with pytest.raises(ValidationError, match=r"must be smtp\[s\]://"):
        build_config(smtp_url)


def test_smtp_url_requires_mail_from(build_config):
    with pytest.raises(ValidationError, match="required when SMTP_URL is set"):
        build_config("smtp://localhost", mail_from=None)
