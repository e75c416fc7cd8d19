from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from dvorik.common.errors import DomainError


def run_concurrently(*operations):
    """Run each operation on its own connection; return its result or its `DomainError`.

    The calling test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        except DomainError as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
