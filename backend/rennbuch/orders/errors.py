from rennbuch.errors import ConflictError, NotFoundError, ServiceUnavailableError


class OrderNotFoundError(NotFoundError):
    code = "order_not_found"


class VehicleNotFoundError(NotFoundError):
    code = "vehicle_not_found"


class CheckoutUnavailableError(ServiceUnavailableError):
    code = "checkout_unavailable"


class CancellationFailedError(ServiceUnavailableError):
    code = "cancellation_failed"


class PartUnavailableError(ConflictError):
    code = "part_unavailable"


class InsufficientStockError(ConflictError):
    code = "insufficient_stock"


class PriceChangedError(ConflictError):
    code = "price_changed"


class OrderPendingError(ConflictError):
    code = "order_pending"
