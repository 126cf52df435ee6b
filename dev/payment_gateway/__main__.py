import argparse
import os
from pathlib import Path

import uvicorn

from dev.payment_gateway.app import create_gateway_app
from dev.payment_gateway.ledger import Ledger

parser = argparse.ArgumentParser(description="Runs the stand-in payment gateway.")
parser.add_argument("--host", default="127.0.0.1")
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--state-file", type=Path, help="JSON file that keeps payments between runs")
arguments = parser.parse_args()

app = create_gateway_app(os.environ["PAYMENT_GATEWAY_KEY"], Ledger(arguments.state_file))
uvicorn.run(app, host=arguments.host, port=arguments.port, workers=1, log_level="warning")
