"""Old values beside new ones, for the pages that review an edit."""

import re
from difflib import SequenceMatcher
from typing import NamedTuple


class TextSegment(NamedTuple):
    text: str
    is_changed: bool


class TextComparison(NamedTuple):
    label: str
    old_segments: list[TextSegment]
    new_segments: list[TextSegment]
    is_changed: bool


def compare_texts(label: str, old_text: str, new_text: str) -> TextComparison:
    """Split both texts into runs of words, and mark the runs that the other text lacks."""
    # A no-break space stays inside its word, so that a formatted price is marked as a whole.
    old_words, new_words = (re.findall(r"[^ \n]+[ \n]*", text) for text in (old_text, new_text))
    matcher = SequenceMatcher(
        a=[word.strip() for word in old_words], b=[word.strip() for word in new_words]
    )
    old_segments, new_segments = [], []
    for operation, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        is_changed = operation != "equal"
        old_segments.append(TextSegment("".join(old_words[old_start:old_end]), is_changed))
        new_segments.append(TextSegment("".join(new_words[new_start:new_end]), is_changed))
    return TextComparison(label, old_segments, new_segments, is_changed=old_text != new_text)
