"""Prints the vehicle data that the app bundles, as JSON."""

import json

from rennbuch.vehicles.routes import encode_trim_table
from rennbuch.vehicles.vin import MAKE_BY_WMI

if __name__ == "__main__":
    table = encode_trim_table()
    data = {
        "etag": f'W/"{table.digest}"',
        "makeByWmi": MAKE_BY_WMI,
        "trims": json.loads(table.json_body),
    }
    print(json.dumps(data))
