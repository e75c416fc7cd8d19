from django import forms

from dvorik.chat.services.messages import MAX_MESSAGE_LENGTH
from dvorik.staff.forms.base import ConsoleForm, MultilineField


class ReplyForm(ConsoleForm):
    text = MultilineField(max_length=MAX_MESSAGE_LENGTH)
    client_id = forms.UUIDField()


class SequenceForm(ConsoleForm):
    sequence = forms.IntegerField(min_value=0, max_value=10**9, widget=forms.HiddenInput)
