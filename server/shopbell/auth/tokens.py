"""Signed tokens. Each kind has its own audience, so none is accepted in place of another."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt

from shopbell.clock import Clock
from shopbell.errors import UnauthorizedError

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096


class Audience(StrEnum):
    AGENT = "agent"
    VISITOR = "visitor"
    MEDIA = "media"


@dataclass(frozen=True)
class TokenClaims:
    subject_id: UUID
    """The id of an agent session, a visitor or a media file, according to the audience."""
    expires_at: datetime


class TokenCodec:
    def __init__(self, *, secret_key: str, clock: Clock) -> None:
        self._key = jwt.Key.load(secret_key, ALGORITHM)
        self._clock = clock
        # A client sends the same token with every request, and its signature cannot change.
        self._get_verified_claims = lru_cache(VERIFIED_TOKEN_CACHE_SIZE)(self._verify_signature)

    def encode_token(self, audience: Audience, *, subject_id: UUID, expires_at: datetime) -> str:
        claims = {"aud": audience, "sub": str(subject_id), "exp": expires_at}
        return jwt.encode(claims, self._key, ALGORITHM)

    def decode_token(self, audience: Audience, token: str | None) -> TokenClaims:
        if not token:
            raise UnauthorizedError(
                "token_missing", f"a token with audience={audience} is required"
            )
        claims = self._get_verified_claims(audience, token)
        if claims.expires_at <= self._clock.get_time():
            raise UnauthorizedError("token_expired", f"the token expired at {claims.expires_at}")
        return claims

    def _verify_signature(self, audience: Audience, token: str) -> TokenClaims:
        try:
            claims = jwt.decode(
                token,
                self._key,
                algorithms=[ALGORITHM],
                audience=audience,
                # `decode_token` compares the expiry with the injected clock.
                options={"require": ["exp", "sub"], "verify_exp": False},
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError(
                "token_invalid", f"the token is not valid for audience={audience}"
            ) from error
        expires_at = datetime.fromtimestamp(claims["exp"], UTC)
        return TokenClaims(subject_id=UUID(claims["sub"]), expires_at=expires_at)
