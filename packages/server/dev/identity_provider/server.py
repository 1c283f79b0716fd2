"""Serves an IdentityProvider over HTTP on the loopback interface."""

import json
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlencode, urlsplit

from django.template.loader import render_to_string

from dev.identity_provider.provider import Grant, IdentityProvider


class IdentityProviderServer(ThreadingHTTPServer):
    def __init__(self, port: int, company_name: str, email_domain: str) -> None:
        super().__init__(("127.0.0.1", port), RequestHandler)
        issuer = f"http://127.0.0.1:{self.server_port}"
        self.provider = IdentityProvider(issuer, company_name, email_domain)


class RequestHandler(BaseHTTPRequestHandler):
    server: IdentityProviderServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        match url.path:
            case "/.well-known/openid-configuration":
                self.send_json(HTTPStatus.OK, self.server.provider.get_configuration())
            case "/jwks":
                self.send_json(HTTPStatus.OK, self.server.provider.get_key_set())
            case "/authorize":
                self.send_login_page(dict(parse_qsl(url.query)).get("login_hint", ""))
            case _:
                self.send_error(HTTPStatus.NOT_FOUND)

    def do_POST(self) -> None:
        url = urlsplit(self.path)
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        match url.path:
            case "/authorize":
                self.redirect_to_client(dict(parse_qsl(url.query)), form.get("email"))
            case "/token":
                self.send_id_token(form)
            case _:
                self.send_error(HTTPStatus.NOT_FOUND)

    def send_login_page(self, login_hint: str) -> None:
        provider = self.server.provider
        context = {
            "company_name": provider.company_name,
            "users": sorted(provider.users.values(), key=lambda user: user.email != login_hint),
            "login_hint": login_hint,
            "is_new_user": login_hint and login_hint not in provider.users,
        }
        page = render_to_string("dev/test_logins.html", context)
        self.send_content(HTTPStatus.OK, "text/html; charset=utf-8", page)

    def redirect_to_client(self, query: dict[str, str], email: str | None) -> None:
        result = {"error": "access_denied"}
        if email is not None:
            grant = Grant(email, query["nonce"], query["code_challenge"], query["redirect_uri"])
            result = {"code": self.server.provider.issue_code(grant)}
        parameters = urlencode({**result, "state": query["state"]})
        self.send_response(HTTPStatus.SEE_OTHER)
        self.send_header("Location", f"{query['redirect_uri']}?{parameters}")
        self.end_headers()

    def send_id_token(self, form: dict[str, str]) -> None:
        id_token = self.server.provider.redeem_code(form)
        if id_token is None:
            self.send_json(HTTPStatus.BAD_REQUEST, {"error": "invalid_grant"})
        else:
            self.send_json(HTTPStatus.OK, {"id_token": id_token, "access_token": "unused"})

    def send_json(self, status: HTTPStatus, document: dict[str, Any]) -> None:
        self.send_content(status, "application/json", json.dumps(document))

    def send_content(self, status: HTTPStatus, content_type: str, content: str) -> None:
        self.send_response(status)
        self.send_header("Content-Type", content_type)
        self.end_headers()
        self.wfile.write(content.encode())

    def log_message(self, *args: Any) -> None:
        """Keeps request lines out of the development console."""
