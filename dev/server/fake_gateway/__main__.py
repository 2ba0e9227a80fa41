"""Serves the fake gateway at PAYMENT_GATEWAY_URL, with the secrets that the server reads too."""

import argparse
import os
from contextlib import suppress
from pathlib import Path
from urllib.parse import urlsplit

from fake_gateway.ledger import Ledger
from fake_gateway.server import GatewayServer


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--webhook-url", required=True)
    parser.add_argument("--state-file", type=Path, help="keeps the payments across restarts")
    args = parser.parse_args()
    host, port = urlsplit(os.environ["PAYMENT_GATEWAY_URL"]).netloc.split(":")
    server = GatewayServer(
        (host, int(port)),
        ledger=Ledger(args.state_file),
        api_key=os.environ["PAYMENT_GATEWAY_API_KEY"],
        webhook_url=args.webhook_url,
        webhook_secret=os.environ["PAYMENT_WEBHOOK_SECRET"],
    )
    with server, suppress(KeyboardInterrupt):
        server.serve_forever()


if __name__ == "__main__":
    main()
