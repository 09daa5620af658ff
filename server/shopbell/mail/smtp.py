"""Sends one mail through the server of SMTP_URL."""

from pathlib import Path
from urllib.parse import parse_qs, unquote, urlsplit

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr, validate_email

from shopbell.config import LOOPBACK_HOSTS, Settings
from shopbell.mail.schemas import MailContent

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
COMMAND_TIMEOUT_SECONDS = 15
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


class TemporaryMailError(Exception):
    """A later attempt can succeed. The message contains no recipient, so it can be logged."""


class PermanentMailError(Exception):
    """The recipient is invalid or was rejected."""


def build_connection_config(settings: Settings) -> ConnectionConfig | None:
    if settings.smtp_url is None or settings.mail_from is None:
        return None
    url = urlsplit(settings.smtp_url.get_secret_value())
    default_starttls = "false" if url.hostname in LOOPBACK_HOSTS else "true"
    starttls = parse_qs(url.query).get("starttls", [default_starttls])[0]
    return ConnectionConfig(
        MAIL_SERVER=url.hostname or "",
        MAIL_PORT=url.port or DEFAULT_PORTS[url.scheme],
        MAIL_SSL_TLS=url.scheme == "smtps",
        MAIL_STARTTLS=url.scheme == "smtp" and starttls != "false",
        USE_CREDENTIALS=bool(url.username),
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Shopbell",
        TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
        TIMEOUT=COMMAND_TIMEOUT_SECONDS,
    )


async def send_mail(config: ConnectionConfig, content: MailContent) -> None:
    try:
        message = build_message(content)
    except ValueError:
        raise PermanentMailError("the recipient is not a valid address") from None
    try:
        await FastMail(config).send_message(
            message, html_template="mail.html", plain_template="mail.txt"
        )
    except SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        error_class = PermanentMailError if reply_code >= 500 else TemporaryMailError
        raise error_class(f"the recipient was refused with reply_code={reply_code}") from None
    except ConnectionErrors as error:
        raise TemporaryMailError(f"connecting or logging in failed: {error}") from None
    except (SMTPException, OSError) as error:
        raise TemporaryMailError(f"sending failed with {type(error).__name__}") from None


def build_message(content: MailContent) -> MessageSchema:
    _, address = validate_email(content.recipient)
    return MessageSchema(
        # A name that equals the address is left out of the header.
        recipients=[NameEmail(name=address, email=address)],
        # A line break would start another header, and "=?" an encoded word.
        subject=" ".join(content.subject.split()).replace("=?", "= ?"),
        template_body=content.model_dump(),
        subtype=MessageType.plain,
        headers={"Auto-Submitted": "auto-generated"},
    )
