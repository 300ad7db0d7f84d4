"""Runs simulated cabinets on loopback.

They always connect to --server-url, because the `serverUrl` that a phone sends names the server
as the phone reaches it, which may not work from this process.
"""

import argparse
from pathlib import Path

import httpx
import uvicorn

from dev.simulator.app import create_simulator_app
from dev.simulator.cabinet import POLL_TIMEOUT_SECONDS
from dev.simulator.fleet import Fleet


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--server-url", required=True)
    parser.add_argument("--demo", action="store_true", help="also run the demo account's cabinets")
    parser.add_argument(
        "--state-file", type=Path, help="keep pairings and settings here across restarts"
    )
    arguments = parser.parse_args()

    server = httpx.AsyncClient(
        base_url=arguments.server_url,
        timeout=POLL_TIMEOUT_SECONDS + 10,
        # Each cabinet holds one connection for its long poll.
        limits=httpx.Limits(max_connections=None),
        trust_env=False,
    )
    app = create_simulator_app(Fleet(server, arguments.demo, arguments.state_file))
    uvicorn.run(
        app, host="127.0.0.1", port=arguments.port, log_level="warning", timeout_keep_alive=75
    )


if __name__ == "__main__":
    main()
