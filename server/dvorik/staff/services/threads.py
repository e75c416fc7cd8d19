from dvorik.chat.models import Thread
from dvorik.spaces.errors import ReviewOutdatedError


def mark_thread_answered(*, thread: Thread, sequence: int) -> None:
    """Take `thread` out of the inbox. `sequence` is the last message that the moderator saw."""
    unchanged_threads = Thread.objects.filter(id=thread.id, last_sequence=sequence)
    if not unchanged_threads.update(is_awaiting_staff=False):
        raise ReviewOutdatedError(f"thread_id={thread.id} has a message after sequence={sequence}")
