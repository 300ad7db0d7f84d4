"""The server's dev entry: the real application with a local inbox, a test login and /dev routes."""

import argparse
import asyncio
import logging
from contextlib import suppress

import httpx
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import OffsetClock
from dev.demo import DEMO_CODE, DEMO_EMAIL
from dev.inbox import Inbox
from dev.routes import create_dev_router
from dev.settings import create_dev_settings
from vitrine.app import create_app
from vitrine.auth.service import generate_random_code
from vitrine.config import DatabaseSettings, load_settings
from vitrine.mail import Mail


def generate_dev_code(email: str) -> str:
    return DEMO_CODE if email == DEMO_EMAIL else generate_random_code(email)


def print_mail(mail: Mail) -> None:
    print(f"Mail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)


def hide_shutdown_cancellations(record: logging.LogRecord) -> bool:
    """Shutdown cancels the simulator's open long polls, which uvicorn logs as errors."""
    error = record.exc_info[1] if record.exc_info else None
    is_cancellation = isinstance(error, asyncio.CancelledError)
    return not is_cancellation and "graceful shutdown" not in record.getMessage()


async def serve_api(database_url: str, host: str, port: int, simulator_url: str) -> None:
    clock, inbox = OffsetClock(), Inbox(on_mail=print_mail)
    async with (
        inbox.serve_smtp() as smtp_port,
        httpx.AsyncClient(base_url=simulator_url, trust_env=False, timeout=10) as simulator,
    ):
        settings = create_dev_settings(database_url, smtp_port, f"http://localhost:{port}")
        app = create_app(settings, clock, generate_code=generate_dev_code)
        app.include_router(create_dev_router(clock, inbox, simulator))
        app_with_cors = CORSMiddleware(
            app,
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
        config = uvicorn.Config(
            app_with_cors,
            host=host,
            port=port,
            log_level="warning",
            timeout_keep_alive=75,
            timeout_graceful_shutdown=1,
        )
        logging.getLogger("uvicorn.error").addFilter(hide_shutdown_cancellations)
        print(f"Demo login: {DEMO_EMAIL} with code {DEMO_CODE}", flush=True)
        await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--simulator-url", required=True)
    arguments = parser.parse_args()
    database_url = load_settings(DatabaseSettings).database_url
    with suppress(KeyboardInterrupt):
        asyncio.run(
            serve_api(database_url, arguments.host, arguments.port, arguments.simulator_url)
        )


if __name__ == "__main__":
    main()
