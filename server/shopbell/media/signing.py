from dataclasses import dataclass
from datetime import timedelta

from shopbell.auth.tokens import Audience, TokenCodec
from shopbell.clock import Clock
from shopbell.media.models import MediaKind
from shopbell.media.schemas import Attachment, StoredAttachment


@dataclass(frozen=True)
class MediaUrlSigner:
    public_url: str
    tokens: TokenCodec
    clock: Clock

    def sign_attachment(self, attachment: StoredAttachment) -> Attachment:
        # Expiry is rounded to midnight, so a URL stays the same all day and image caches hit.
        midnight = self.clock.get_time().replace(hour=0, minute=0, second=0, microsecond=0)
        token = self.tokens.encode_token(
            Audience.MEDIA, subject_id=attachment.id, expires_at=midnight + timedelta(days=2)
        )
        base_url = f"{self.public_url}/media/{attachment.id}"
        has_thumbnail = attachment.kind == MediaKind.IMAGE
        return Attachment(
            **dict(attachment),
            url=f"{base_url}?token={token}",
            thumbnail_url=f"{base_url}/thumbnail?token={token}" if has_thumbnail else None,
        )

    def sign_attachments(self, attachments: list[dict[str, object]]) -> list[Attachment]:
        return [self.sign_attachment(StoredAttachment.model_validate(item)) for item in attachments]
