import pytest
from pydantic import ValidationError

from shopbell.config import Settings

REQUIRED_VALUES = {
    "database_url": "postgresql:///shopbell",
    "secret_key": "a-test-secret-of-at-least-32-characters",
    "public_url": "https://chat.example.com",
    "media_directory": "media",
    "oidc_issuer": "https://login.example.com",
    "oidc_client_id": "shopbell",
}


def build_settings(**values):
    return Settings(_env_file=None, **REQUIRED_VALUES | values)


@pytest.mark.parametrize(
    ("values", "expected_field_name"),
    [
        ({"secret_key": "short"}, "secret_key"),
        ({"public_url": "http://chat.example.com"}, "public_url"),
        ({"oidc_issuer": "http://login.example.com"}, "oidc_issuer"),
        ({"database_url": "mysql://localhost/shopbell"}, "database_url"),
        ({"smtp_url": "mail.example.com:587", "mail_from": "a@example.com"}, "smtp_url"),
        ({"smtp_url": "smtp://mail.example.com"}, "mail_from"),
    ],
)
def test_invalid_setting_is_refused_by_name(values, expected_field_name):
    with pytest.raises(ValidationError) as error:
        build_settings(**values)

    assert [item["loc"] for item in error.value.errors()] == [(expected_field_name,)]


def test_malformed_smtp_url_does_not_disclose_its_password():
    with pytest.raises(ValidationError) as error:
        build_settings(smtp_url="smtp://user:hunter2/x@host", mail_from="a@example.com")

    assert "hunter2" not in str(error.value)


def test_origins_accept_spaces_and_trailing_slashes():
    settings = build_settings(cors_origins="https://a.example.com/, https://b.example.com")

    assert settings.cors_origins == ["https://a.example.com", "https://b.example.com"]


def test_sender_accepts_a_display_name():
    assert build_settings(mail_from="Shop <help@example.com>").mail_from == "help@example.com"
