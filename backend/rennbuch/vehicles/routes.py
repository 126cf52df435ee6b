import gzip
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import cache
from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, Response
from pydantic import TypeAdapter

from rennbuch.vehicles import service
from rennbuch.vehicles.schemas import DecodedVinResponse, VehicleTrim
from rennbuch.vehicles.trims import load_trims
from rennbuch.vehicles.vin_patterns import index_patterns


@dataclass(frozen=True)
class EncodedTrimTable:
    json_body: bytes
    gzip_body: bytes
    digest: str


@cache
def encode_trim_table() -> EncodedTrimTable:
    adapter = TypeAdapter(list[VehicleTrim])
    json_body = adapter.dump_json(adapter.validate_python(load_trims()))
    return EncodedTrimTable(json_body, gzip.compress(json_body), sha256(json_body).hexdigest())


@asynccontextmanager
async def load_vehicle_data(app: FastAPI) -> AsyncIterator[None]:
    """Parses the tables at startup, so that no request blocks the event loop to do it."""
    encode_trim_table()
    index_patterns()
    yield


router = APIRouter(tags=["vehicles"], lifespan=load_vehicle_data)


@router.get(
    "/vehicle-trims",
    response_model=list[VehicleTrim],
    responses={304: {"description": "The table still has the ETag sent in If-None-Match"}},
)
async def list_vehicle_trims(
    if_none_match: Annotated[str, Header()] = "",
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    table = encode_trim_table()
    # The ETag is weak because both encodings share it.
    headers = {
        "ETag": f'W/"{table.digest}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if f'"{table.digest}"' in if_none_match:
        return Response(status_code=304, headers=headers)
    if "gzip" in accept_encoding:
        headers["Content-Encoding"] = "gzip"
        return Response(table.gzip_body, media_type="application/json", headers=headers)
    return Response(table.json_body, media_type="application/json", headers=headers)


@router.get("/vin/{vin}")
async def decode_vin(vin: str) -> DecodedVinResponse:
    """Lists the most likely trim first.

    Errors: 422 `invalid_vin`, 422 `unsupported_make`, 404 `vin_not_decoded`.
    """
    return DecodedVinResponse.model_validate(service.decode_vin(vin))
