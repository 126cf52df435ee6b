from rennbuch.errors import ConflictError, NotFoundError
from rennbuch.rate_limits.service import RateLimitError


class GarageNotFoundError(NotFoundError):
    pass


class BookingNotFoundError(NotFoundError):
    pass


class VehicleNotSyncedError(NotFoundError):
    code = "vehicle_not_synced"


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"


class BookingLimitError(ConflictError):
    code = "booking_limit_reached"


class DailyBookingLimitError(RateLimitError):
    code = "daily_booking_limit_reached"


class BookingClosedError(ConflictError):
    """The booking has started, or its status does not allow the change."""

    code = "booking_closed"


class GarageLimitError(ConflictError):
    code = "garage_limit_reached"


class ScheduleLimitError(ConflictError):
    code = "schedule_limit_reached"


class TimeZoneInUseError(ConflictError):
    code = "time_zone_in_use"
