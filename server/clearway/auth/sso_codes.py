"""The code in the deep link. Another app could intercept it, so PKCE binds it to ours."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from clearway.auth.models import SsoCode
from clearway.auth.schemas import WorkIdentity
from clearway.auth.sign_in import InvalidCodeError

SSO_CODE_LIFETIME = timedelta(minutes=5)


def hash_sso_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def issue_sso_code(session: Session, identity: WorkIdentity, code_challenge: str) -> str:
    code = secrets.token_urlsafe()
    session.add(
        SsoCode(
            code_hash=hash_sso_code(code),
            code_challenge=code_challenge,
            expires_at=datetime.now(UTC) + SSO_CODE_LIFETIME,
            **identity.model_dump(),
        )
    )
    return code


def redeem_sso_code(session: Session, code: str, code_verifier: str) -> WorkIdentity:
    sso_code = session.scalar(
        delete(SsoCode)
        .where(
            SsoCode.code_hash == hash_sso_code(code),
            SsoCode.code_challenge == create_s256_code_challenge(code_verifier),
            SsoCode.expires_at > func.now(),
        )
        .returning(SsoCode)
    )
    if sso_code is None:
        raise InvalidCodeError("code has expired, was used or does not match codeVerifier")
    return WorkIdentity.model_validate(sso_code, from_attributes=True)
