"""Redeems an OpenID Connect authorization code and validates the ID token."""

import asyncio
from dataclasses import dataclass
from typing import Any

import httpx2
import jwt
from authlib.integrations.base_client import OAuthError
from authlib.integrations.starlette_client import OAuth
from authlib.oidc.core import CodeIDToken
from joserfc.errors import JoseError

from shopbell.auth.schemas import SessionCreate
from shopbell.config import Settings
from shopbell.errors import ServiceUnavailableError, UnauthorizedError
from shopbell.schemas import clean_text

SIGNATURE_ALGORITHMS = ["RS256", "RS384", "RS512", "PS256", "ES256", "ES384", "EdDSA"]
CLOCK_SKEW_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 10
MAX_DISPLAY_NAME_LENGTH = 100


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    email: str
    is_email_verified: bool
    display_name: str
    avatar_url: str | None


class IdentityProviderClient:
    def __init__(self, settings: Settings) -> None:
        secret = settings.oidc_client_secret
        self._settings = settings
        self._jwks_client: jwt.PyJWKClient | None = None
        self._oauth_client = OAuth().register(
            "identity_provider",
            client_id=settings.oidc_client_id,
            client_secret=secret.get_secret_value() if secret else None,
            server_metadata_url=(
                f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration"
            ),
            client_kwargs={"timeout": REQUEST_TIMEOUT_SECONDS},
        )

    async def redeem_code(self, form: SessionCreate) -> Identity:
        try:
            tokens = await self._oauth_client.fetch_access_token(
                code=form.code, code_verifier=form.code_verifier, redirect_uri=form.redirect_uri
            )
            claims = await self._validate_id_token(tokens.get("id_token") or "", nonce=form.nonce)
            if self._requires_user_info(claims):
                claims = await self._fetch_user_info(tokens, claims=claims) | claims
        # Authlib raises ValueError for a response that is not JSON, such as a maintenance page.
        except (httpx2.HTTPError, jwt.PyJWKClientConnectionError, ValueError) as error:
            raise ServiceUnavailableError(
                "identity_provider_unavailable",
                f"oidc_issuer={self._settings.oidc_issuer} is unavailable",
            ) from error
        except (OAuthError, JoseError, jwt.PyJWTError) as error:
            raise UnauthorizedError(
                "sign_in_failed", f"the authorization was rejected: {error}"
            ) from error
        return self._build_identity(claims)

    async def _validate_id_token(self, id_token: str, *, nonce: str) -> dict[str, Any]:
        metadata = await self._oauth_client.load_server_metadata()
        if self._jwks_client is None:
            self._jwks_client = jwt.PyJWKClient(
                metadata["jwks_uri"], timeout=REQUEST_TIMEOUT_SECONDS
            )
        signing_key = await asyncio.to_thread(self._jwks_client.get_signing_key_from_jwt, id_token)
        # PyJWT checks the audience: Authlib accepts a wrong `aud` when `azp` matches.
        claims: dict[str, Any] = jwt.decode(
            id_token,
            signing_key,
            algorithms=SIGNATURE_ALGORITHMS,
            audience=self._settings.oidc_client_id,
            issuer=metadata["issuer"],
            leeway=CLOCK_SKEW_SECONDS,
        )
        CodeIDToken(
            claims,
            jwt.get_unverified_header(id_token),
            params={"nonce": nonce, "client_id": self._settings.oidc_client_id},
        ).validate(leeway=CLOCK_SKEW_SECONDS)
        return claims

    def _requires_user_info(self, claims: dict[str, Any]) -> bool:
        """A conforming provider may return these claims from its UserInfo endpoint only."""
        is_verification_known = (
            "email_verified" in claims or self._settings.oidc_trust_missing_email_verified
        )
        return "email" not in claims or not is_verification_known

    async def _fetch_user_info(
        self, tokens: dict[str, Any], *, claims: dict[str, Any]
    ) -> dict[str, Any]:
        """Return no claims if the response has another `sub` or `email` than the ID token."""
        metadata = await self._oauth_client.load_server_metadata()
        if "userinfo_endpoint" not in metadata:
            return {}
        user_info = dict(await self._oauth_client.userinfo(token=tokens))
        is_same_identity = all(
            user_info.get(name) == claims[name] for name in ("sub", "email") if name in claims
        )
        return user_info if is_same_identity else {}

    def _build_identity(self, claims: dict[str, Any]) -> Identity:
        email = str(clean_text(claims.get("email") or "")).lower()
        if not email:
            raise UnauthorizedError("email_missing", "the identity has no email claim")
        email_verified = claims.get(
            "email_verified", self._settings.oidc_trust_missing_email_verified
        )
        display_name = str(clean_text(claims.get("name") or "")) or email
        # Customers see the display name, and some providers default `name` to the address.
        if display_name.lower() == email:
            display_name = display_name.partition("@")[0]
        picture = str(clean_text(claims.get("picture")))
        return Identity(
            issuer=claims["iss"],
            subject=claims["sub"],
            email=email,
            # Some providers send this claim as a string.
            is_email_verified=email_verified in (True, "true"),
            display_name=display_name[:MAX_DISPLAY_NAME_LENGTH],
            avatar_url=picture if picture.startswith("https://") else None,
        )
