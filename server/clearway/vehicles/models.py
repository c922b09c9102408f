from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.models import User
from clearway.database import Base, create_enum_type
from clearway.vehicles.schemas import VehicleClass


class Vehicle(Base):
    """The server's copy of a vehicle profile."""

    __tablename__ = "vehicles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    vehicle_class: Mapped[VehicleClass] = mapped_column(create_enum_type(VehicleClass))
    width_m: Mapped[float]
    height_m: Mapped[float]
    length_m: Mapped[float]
    weight_t: Mapped[float]
    use_exemptions: Mapped[bool]
    exemption_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
