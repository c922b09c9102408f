from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.accounts.models import User
from clearway.auth.models import EmailCode, SsoCode
from clearway.auth.tokens import UnauthenticatedError, compute_keyed_hash
from clearway.live_updates.publishing import publish_to_user
from clearway.live_updates.schemas import EntitlementChanged
from clearway.settings import Settings


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, f"email:{email}")


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).filter_by(email=email))


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise UnauthenticatedError("The account was deleted")
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Return the user, serialising changes to the account until the transaction ends."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthenticatedError("The account was deleted")
    return user


def lock_or_create_user(session: Session, email: str) -> User:
    """Return the account of `email`, created if necessary and locked as by `lock_user`."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    statement = select(User).filter_by(email=email).with_for_update(key_share=True)
    return session.scalars(statement).one()


def delete_user(session: Session, user_id: UUID) -> None:
    """Delete the account. Foreign keys cascade to everything that it owns."""
    user = get_user(session, user_id)
    session.execute(delete(EmailCode).filter_by(email=user.email))
    session.execute(delete(SsoCode).filter_by(email=user.email))
    session.delete(user)
    publish_to_user(session, user_id, EntitlementChanged())
