"""Keeps the cyclic garbage collector's pauses, which stall every request, short and rare."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

# Python 3.11's default of 700 starts dozens of collections during one long list response.
ALLOCATIONS_PER_COLLECTION = 100_000


@contextmanager
def tune_garbage_collector() -> Iterator[None]:
    """Enter this after startup. Collections then skip the modules, routes and schemas."""
    thresholds = gc.get_threshold()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
    try:
        yield
    finally:
        gc.set_threshold(*thresholds)
        gc.unfreeze()
