"""The audit log. An entry commits or rolls back with the action that it records."""

from sqlalchemy.orm import Session

from clearway.console.models import AuditEntry
from clearway.organisations.models import Member, Organisation

OPERATOR_ACTOR = "Clearway operator"


def record_audit_entry(
    session: Session, administrator: Member, action: str, subject: str = ""
) -> None:
    """Record `action`, worded for administrators and in the past tense, e.g. "Freed a seat"."""
    session.add(
        AuditEntry(
            organisation_id=administrator.organisation_id,
            actor=administrator.email,
            action=action,
            subject=subject,
        )
    )


def record_operator_action(
    session: Session, organisation: Organisation, action: str, subject: str
) -> None:
    session.add(
        AuditEntry(
            organisation_id=organisation.id, actor=OPERATOR_ACTOR, action=action, subject=subject
        )
    )
