from uuid import UUID

from pydantic import AwareDatetime, Field

from rennbuch.schemas import IdempotencyKey, Schema, Timestamp
from rennbuch.sync.records import BookingData, RecordId, ServiceType


class GarageResponse(Schema):
    id: UUID
    name: str
    address: str
    city: str
    phone: str
    time_zone: str
    slots: list[AwareDatetime] = Field(
        description="Free slots in ascending order, each in the garage's local time and UTC offset."
    )


class BookingRequest(Schema):
    idempotency_key: IdempotencyKey
    vehicle_id: RecordId
    garage_id: UUID
    slot_start: Timestamp
    service_type: ServiceType


class BookingResponse(BookingData):
    """The id and data of the synced `booking` record."""

    id: UUID
