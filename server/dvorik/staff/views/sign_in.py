from typing import Any

from django.contrib import messages
from django.contrib.auth import login
from django.contrib.auth.views import PasswordChangeView, RedirectURLMixin
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.urls import reverse_lazy
from django.utils.translation import gettext as _
from django.views.generic import FormView

from dvorik.accounts.client_address import get_client_address
from dvorik.accounts.services.codes import CODE_LIFETIME
from dvorik.common.errors import DomainError
from dvorik.staff.errors import describe_error
from dvorik.staff.forms.sign_in import CodeForm, CredentialsForm
from dvorik.staff.models import AuditAction
from dvorik.staff.services.audit import record_action
from dvorik.staff.services.sign_in import finish_sign_in, send_sign_in_code, start_sign_in
from dvorik.staff.site import site
from dvorik.staff.views.base import ConsolePage

# The session holds these two keys between the password step and the code step.
PHONE_SESSION_KEY = "sign_in_phone"
NEXT_URL_SESSION_KEY = "sign_in_next_url"


class SignInPage(FormView):  # type: ignore[type-arg]
    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(**site.each_context(self.request), **kwargs)

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        try:
            return super().post(request, *args, **kwargs)
        except DomainError as error:
            messages.error(request, describe_error(error))
            return self.render_to_response(self.get_context_data())


class CredentialsPage(RedirectURLMixin, SignInPage):
    template_name = "staff/pages/sign_in.html"
    form_class = CredentialsForm
    next_page = "staff:index"

    def form_valid(self, form: CredentialsForm) -> HttpResponse:
        start_sign_in(**form.cleaned_data, ip_address=get_client_address(self.request))
        session = self.request.session
        session.flush()
        session[PHONE_SESSION_KEY] = form.cleaned_data["phone"]
        session[NEXT_URL_SESSION_KEY] = self.get_success_url()
        session.set_expiry(CODE_LIFETIME)
        return redirect("staff:code")


class CodePage(SignInPage):
    template_name = "staff/pages/code.html"
    form_class = CodeForm
    phone: str

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if PHONE_SESSION_KEY not in request.session:
            messages.error(request, _("The sign-in has expired. Enter your password again."))
            return redirect("staff:login")
        self.phone = request.session[PHONE_SESSION_KEY]
        return super().dispatch(request, *args, **kwargs)

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if "resend" in request.POST:
            return self.resend_code()
        return super().post(request, *args, **kwargs)

    def resend_code(self) -> HttpResponse:
        try:
            send_sign_in_code(phone=self.phone, ip_address=get_client_address(self.request))
        except DomainError as error:
            messages.error(self.request, describe_error(error))
        else:
            self.request.session.set_expiry(CODE_LIFETIME)
            messages.success(self.request, _("We sent a new code."))
        return redirect("staff:code")

    def form_valid(self, form: CodeForm) -> HttpResponse:
        moderator = finish_sign_in(phone=self.phone, code=form.cleaned_data["code"])
        next_url = self.request.session[NEXT_URL_SESSION_KEY]
        self.request.session.flush()
        login(self.request, moderator)
        return redirect(next_url)


class PasswordChangePage(PasswordChangeView, ConsolePage):
    template_name = "staff/pages/password_change.html"
    success_url = reverse_lazy("staff:index")

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "label_suffix": ""}

    @transaction.atomic
    def form_valid(self, form: Any) -> HttpResponse:
        action = AuditAction.CHANGE_PASSWORD
        record_action(moderator=self.moderator, action=action, target=self.moderator)
        messages.success(self.request, action.label)
        return super().form_valid(form)
