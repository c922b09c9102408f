from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def count_concurrent_statuses(send_request, arguments):
    """Call `send_request` with each of `arguments` at the same moment and count the statuses."""
    barrier = Barrier(len(arguments))

    def send_when_released(argument):
        barrier.wait()
        return send_request(argument).status_code

    with ThreadPoolExecutor(len(arguments)) as executor:
        return Counter(executor.map(send_when_released, arguments))
