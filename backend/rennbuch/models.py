"""Imports every feature's models, so that `metadata` describes the whole database."""

import rennbuch.accounts.models
import rennbuch.attachments.models
import rennbuch.bookings.models
import rennbuch.catalog.models
import rennbuch.orders.models
import rennbuch.outbox.models
import rennbuch.rate_limits.models
import rennbuch.sync.models  # noqa: F401
from rennbuch.database import Base

metadata = Base.metadata
