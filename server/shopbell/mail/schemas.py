from pydantic import BaseModel


class MailSection(BaseModel):
    title: str | None = None
    text: str


class MailContent(BaseModel):
    """Unescaped text. The templates and the SMTP module escape it."""

    recipient: str
    subject: str
    sections: list[MailSection]
    footer: str
