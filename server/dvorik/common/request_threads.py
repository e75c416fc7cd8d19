from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import ThreadSensitiveContext

from dvorik.common.body_size import AsgiApplication, Receive, Scope, Send

MAX_IDLE_THREAD_COUNT = 16


class ThreadReuseMiddleware:
    """Runs each request on an idle thread, where Django would start and end a thread for it.

    A request still has its thread to itself. The thread keeps Django's database wrapper, whose
    connection returns to the pool after each request.
    """

    def __init__(self, application: AsgiApplication) -> None:
        self.application = application
        self.idle_executors: list[ThreadPoolExecutor] = []

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        try:
            async with ThreadSensitiveContext(executor=executor):
                await self.application(scope, receive, send)
        finally:
            if len(self.idle_executors) < MAX_IDLE_THREAD_COUNT:
                self.idle_executors.append(executor)
            else:
                executor.shutdown(wait=False)
