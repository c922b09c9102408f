from sqlalchemy import func, select, update

from clearway.auth.models import DeviceSession, EmailCode
from clearway.auth.tasks import delete_expired_credentials
from tests.support.sign_in import request_code


def test_cleanup_deletes_only_expired_sessions(session, create_user, create_auth_headers):
    current_user, expired_user = create_user(), create_user()
    create_auth_headers(current_user)
    create_auth_headers(expired_user)
    session.execute(
        update(DeviceSession).filter_by(user_id=expired_user.id).values(expires_at=func.now())
    )
    session.commit()

    delete_expired_credentials()

    assert session.scalars(select(DeviceSession.user_id)).all() == [current_user.id]


def test_cleanup_deletes_expired_codes(client, session, mail_sink):
    request_code(client, "medic@personal.example")
    session.execute(update(EmailCode).values(expires_at=func.now()))
    session.commit()

    delete_expired_credentials()

    assert session.scalar(select(EmailCode)) is None
