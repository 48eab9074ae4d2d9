import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from core.database import release_connection

TIMEOUT_SEC = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not condition():
        assert time.monotonic() < deadline, f"The condition was not met in {TIMEOUT_SEC} s."
        time.sleep(0.005)


def run_concurrently(*functions):
    """Start the functions together, each on its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait(TIMEOUT_SEC)
        try:
            return function()
        finally:
            release_connection()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
