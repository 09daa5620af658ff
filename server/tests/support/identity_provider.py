"""A minimal OpenID Connect provider on a loopback port, whose responses a test controls."""

import time
from contextlib import asynccontextmanager
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.support.server import serve_app

KEY_ID = "test-key"


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


class FakeIdentityProvider:
    def __init__(self):
        self.url = None
        self.private_key = generate_private_key()
        self.user_info = {}
        self.token_response = None
        self.grants_by_code = {}
        self.app = FastAPI()
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/jwks")(self.get_keys)
        self.app.get("/userinfo")(self.get_user_info)
        self.app.post("/token")(self.redeem_code)

    def authorize(self, *, signing_key=None, algorithm="ES256", **claim_overrides):
        """Return the form of POST /auth/session. A claim that is set to None is omitted."""
        form = {
            "code": uuid4().hex,
            "code_verifier": uuid4().hex,
            "nonce": uuid4().hex,
            "redirect_uri": "app.shopbell.agent:/callback",
        }
        claims = {
            "iss": self.url,
            "sub": "subject-1",
            "aud": "shopbell-test",
            "iat": int(time.time()),
            "exp": int(time.time()) + 300,
            "nonce": form["nonce"],
            "email": "jo@example.com",
            "email_verified": True,
            "name": "Jo Park",
        } | claim_overrides
        id_token = jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            None
            if algorithm == "none"
            else jwt.Key.load(signing_key or self.private_key, algorithm),
            algorithm,
            headers={"kid": KEY_ID},
        )
        self.grants_by_code[form["code"]] = (form["code_verifier"], id_token)
        return form

    async def get_metadata(self):
        return {
            "issuer": self.url,
            "token_endpoint": f"{self.url}/token",
            "jwks_uri": f"{self.url}/jwks",
            "userinfo_endpoint": f"{self.url}/userinfo",
        }

    async def get_keys(self):
        key = jwt.algorithms.ECAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return {"keys": [key | {"kid": KEY_ID, "use": "sig"}]}

    async def get_user_info(self):
        return self.user_info

    async def redeem_code(self, request: Request):
        if self.token_response:
            return self.token_response
        form = dict(parse_qsl((await request.body()).decode()))
        code_verifier, id_token = self.grants_by_code.pop(form["code"], (None, None))
        if form["code_verifier"] != code_verifier:
            return JSONResponse({"error": "invalid_grant"}, 400)
        return {"access_token": uuid4().hex, "token_type": "Bearer", "id_token": id_token}


@asynccontextmanager
async def run_identity_provider():
    provider = FakeIdentityProvider()
    async with serve_app(provider.app) as provider.url:
        yield provider
