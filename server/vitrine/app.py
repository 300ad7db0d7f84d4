"""The application factory: `uvicorn --factory vitrine.app:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from vitrine import registry
from vitrine.auth.service import generate_random_code
from vitrine.body_limit import BodyLimitMiddleware
from vitrine.clock import Clock, get_system_time
from vitrine.config import Settings, load_settings
from vitrine.context import AppContext, CodeGenerator
from vitrine.errors import ERROR_RESPONSES, add_error_handlers
from vitrine.garbage_collection import tune_garbage_collector
from vitrine.mail import Mailer, SmtpMailer
from vitrine.scheduler import create_scheduler


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        listener_task = asyncio.create_task(context.listener.listen_forever())
        stack.push_async_callback(asyncio.wait, [listener_task])
        stack.callback(listener_task.cancel)
        if context.settings.scheduler_enabled:
            scheduler = create_scheduler(context, registry.JOBS)
            scheduler.start()
            stack.callback(scheduler.shutdown)
        stack.enter_context(tune_garbage_collector())
        yield


def create_api() -> FastAPI:
    """Build the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Vitrine",
        version="1.0.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware, limits_by_path=registry.BODY_LIMITS_BY_PATH)
    add_error_handlers(app)
    for router in registry.ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings | None = None,
    clock: Clock = get_system_time,
    mailer: Mailer | None = None,
    generate_code: CodeGenerator = generate_random_code,
) -> FastAPI:
    settings = settings or load_settings(Settings)
    mailer = mailer or SmtpMailer(settings)
    app = create_api()
    app.state.context = AppContext(settings, clock, mailer, generate_code, registry.HOOKS)
    return app
