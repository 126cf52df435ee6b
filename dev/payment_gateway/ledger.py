from pathlib import Path
from uuid import UUID

from pydantic import BaseModel, TypeAdapter

from rennbuch.orders.gateway import ChargeRequest, PaymentStatus

# An Apple Pay token that contains this marker is declined.
DECLINE_MARKER = "decline"


class LedgerEntry(BaseModel):
    status: PaymentStatus
    order_number: int = 0
    amount_cents: int = 0
    locale: str = "en"


ENTRIES_ADAPTER = TypeAdapter(dict[UUID, LedgerEntry])


class Ledger:
    """Payments by order id, optionally persisted in `state_file`."""

    def __init__(self, state_file: Path | None = None) -> None:
        self._state_file = state_file
        self.entries: dict[UUID, LedgerEntry] = {}
        if state_file and state_file.exists():
            self.entries = ENTRIES_ADAPTER.validate_json(state_file.read_bytes())

    def charge_payment(self, order_id: UUID, charge: ChargeRequest) -> LedgerEntry:
        status: PaymentStatus
        if charge.method == "instalments":
            status = "pending"
        elif not charge.token or DECLINE_MARKER in charge.token:
            status = "declined"
        else:
            status = "paid"
        entry = LedgerEntry(
            status=status,
            order_number=charge.order_number,
            amount_cents=charge.amount_cents,
            locale=charge.locale,
        )
        return self._insert_entry(order_id, entry)

    def cancel_payment(self, order_id: UUID) -> LedgerEntry:
        # An unknown id is recorded as cancelled, which blocks a charge that is still in transit.
        self._insert_entry(order_id, LedgerEntry(status="cancelled"))
        return self.resolve_payment(order_id, "cancelled")

    def resolve_payment(self, order_id: UUID, status: PaymentStatus) -> LedgerEntry:
        return self._change_status(order_id, "pending", status)

    def refund_payment(self, order_id: UUID) -> LedgerEntry:
        return self._change_status(order_id, "paid", "refunded")

    def _insert_entry(self, order_id: UUID, entry: LedgerEntry) -> LedgerEntry:
        stored_entry = self.entries.setdefault(order_id, entry)
        self._write_state()
        return stored_entry

    def _change_status(
        self, order_id: UUID, expected_status: PaymentStatus, new_status: PaymentStatus
    ) -> LedgerEntry:
        entry = self.entries[order_id]
        if entry.status == expected_status:
            entry.status = new_status
            self._write_state()
        return entry

    def _write_state(self) -> None:
        if self._state_file:
            self._state_file.parent.mkdir(parents=True, exist_ok=True)
            self._state_file.write_bytes(ENTRIES_ADAPTER.dump_json(self.entries))
