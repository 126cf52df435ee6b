"""What a VIN states without a lookup: its validity, make and model year."""

import re

from rennbuch.errors import InvalidRequestError, NotFoundError
from rennbuch.sync.records import Make

VIN_LENGTH = 17
VIN_REGEX = re.compile(rf"[A-HJ-NPR-Z0-9]{{{VIN_LENGTH}}}", re.IGNORECASE | re.ASCII)
FIRST_MODEL_YEAR = 1995
YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789"
YEAR_OF_FIRST_CODE = 1980

CHECK_DIGIT_INDEX = 8
CHECK_DIGIT_WEIGHTS = (8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2)
CHARACTER_VALUES = dict(
    zip(
        "0123456789ABCDEFGHJKLMNPRSTUVWXYZ",
        map(int, "012345678912345678123457923456789"),
        strict=True,
    )
)

WMIS_BY_MAKE: dict[Make, str] = {
    "Audi": "WAU WA1 WUA WU1 TRU",
    "BMW": "WBA WBS WBX WBY WB5 WAP 4US 5UX 5UM 5YM 3MW 3MF",
    "Mercedes-Benz": "WDB WDD WDC W1K W1N 4JG 55S WMX",
    "Porsche": "WP0 WP1",
    "Volkswagen": "WVW WVG WV2 1VW 1V2 3VW 3VV 9BW",
}
MAKE_BY_WMI = {wmi: make for make, wmis in WMIS_BY_MAKE.items() for wmi in wmis.split()}


class InvalidVinError(InvalidRequestError):
    code = "invalid_vin"


class UnsupportedMakeError(InvalidRequestError):
    code = "unsupported_make"


class VinNotDecodedError(NotFoundError):
    code = "vin_not_decoded"


def parse_vin(text: str) -> str:
    """Returns the VIN in upper case. Raises InvalidVinError for a bad format or check digit."""
    if not VIN_REGEX.fullmatch(text):
        raise InvalidVinError(f"vin must be {VIN_LENGTH} characters of A-Z and 0-9, except I, O, Q")
    vin = text.upper()
    check_digit = vin[CHECK_DIGIT_INDEX]
    if check_digit != calculate_check_digit(vin):
        raise InvalidVinError(f"check digit {check_digit} in position 9 does not match the vin")
    return vin


def calculate_check_digit(vin: str) -> str:
    weighted_sum = sum(
        CHARACTER_VALUES[character] * weight
        for character, weight in zip(vin, CHECK_DIGIT_WEIGHTS, strict=True)
    )
    return "0123456789X"[weighted_sum % 11]


def get_make(vin: str) -> Make:
    wmi = vin[:3]
    if wmi not in MAKE_BY_WMI:
        raise UnsupportedMakeError(f"wmi={wmi} does not belong to a supported make")
    return MAKE_BY_WMI[wmi]


def get_model_year(vin: str) -> int:
    """Resolves the 30-year cycle of position 10 to a year from 1995 to 2027."""
    year_code = vin[9]
    if year_code not in YEAR_CODES:
        raise VinNotDecodedError(f"position 10 holds {year_code}, which is not a model year code")
    year = YEAR_OF_FIRST_CODE + YEAR_CODES.index(year_code)
    # S, T and V occur in both cycles. Since 2010, position 7 is a letter.
    is_second_cycle = year < FIRST_MODEL_YEAR or (year_code in "STV" and vin[6].isalpha())
    return year + len(YEAR_CODES) if is_second_cycle else year
