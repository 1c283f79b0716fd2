"""The two sign-in endpoints that the system browser opens. Every failure returns to the app."""

import logging
from urllib.parse import parse_qs, urlencode, urlsplit
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_GET

from pendlo.accounts.models import SignInRequest
from pendlo.accounts.sign_in.errors import SignInError, SignInFailure
from pendlo.accounts.sign_in.provider import AuthorizationRedirect, ClaimsBackend
from pendlo.accounts.sign_in.services import issue_sign_in_code, start_sign_in

logger = logging.getLogger(__name__)

# mozilla-django-oidc's session entry, which maps each `state` to its nonce and PKCE verifier.
STATES_SESSION_KEY = "oidc_states"


@require_GET
def redirect_to_provider(request: HttpRequest) -> HttpResponse:
    sign_in_request = _find_sign_in_request(request.GET.get("request", ""))
    if sign_in_request is None:
        return _redirect_to_app(settings.APP_REDIRECT_URIS[0], error=SignInFailure.EXPIRED)
    try:
        start_sign_in(sign_in_request.id)
        redirect = AuthorizationRedirect(sign_in_request.company, sign_in_request.email)
    except SignInError as error:
        return _report_failure(sign_in_request, error)
    response: HttpResponse = redirect.get(request)
    # The callback takes the company from the state's entry, never from its own parameters.
    [state] = parse_qs(urlsplit(response["Location"]).query)["state"]
    request.session[STATES_SESSION_KEY][state]["sign_in_request_id"] = str(sign_in_request.id)
    return response


@require_GET
def handle_provider_callback(request: HttpRequest) -> HttpResponse:
    state_entry = _pop_state_entry(request)
    sign_in_request = _find_sign_in_request(state_entry.get("sign_in_request_id", ""))
    if sign_in_request is None:
        return _redirect_to_app(settings.APP_REDIRECT_URIS[0], error=SignInFailure.EXPIRED)
    if request.GET.get("error") == "access_denied":
        return _redirect_to_app(sign_in_request.redirect_uri, error=SignInFailure.CANCELLED)
    try:
        claims = ClaimsBackend(sign_in_request.company).fetch_claims(
            request, nonce=state_entry["nonce"], code_verifier=state_entry["code_verifier"]
        )
        code = issue_sign_in_code(sign_in_request, claims)
    except SignInError as error:
        return _report_failure(sign_in_request, error)
    return _redirect_to_app(sign_in_request.redirect_uri, code=code)


def _pop_state_entry(request: HttpRequest) -> dict[str, str]:
    states: dict[str, dict[str, str]] = request.session.get(STATES_SESSION_KEY, {})
    state_entry = states.pop(request.GET.get("state", ""), {})
    request.session.modified = bool(state_entry)
    return state_entry


def _find_sign_in_request(raw_id: str) -> SignInRequest | None:
    try:
        request_id = UUID(raw_id)
    except ValueError:
        return None
    return SignInRequest.objects.select_related("company").filter(id=request_id).first()


def _report_failure(sign_in_request: SignInRequest, error: SignInError) -> HttpResponse:
    logger.warning(
        "Sign-in at %s failed with %s: %s", sign_in_request.company.email_domain, error.code, error
    )
    return _redirect_to_app(sign_in_request.redirect_uri, error=error.code)


def _redirect_to_app(redirect_uri: str, **parameters: str) -> HttpResponse:
    # HttpResponseRedirect refuses the app's URL scheme.
    return HttpResponse(status=302, headers={"Location": f"{redirect_uri}?{urlencode(parameters)}"})
