"""Back office: support agents read and answer tickets."""

from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import F
from django.db.models.lookups import IsNull
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.text import Truncator

from pendlo.common.errors import ConflictError
from pendlo.support.hours import get_reply_due_date
from pendlo.support.models import SupportTicket, TicketState
from pendlo.support.services import answer_ticket
from pendlo.support.views import create_screenshot_response


class ReplyForm(forms.ModelForm[SupportTicket]):
    reply = forms.CharField(
        widget=forms.Textarea(attrs={"cols": 80}),
        max_length=10_000,
        help_text="Saving mails the reply to the user and marks the ticket answered.",
    )


@admin.register(SupportTicket)
class SupportTicketAdmin(admin.ModelAdmin[SupportTicket]):
    list_display = ["reference", "state", "category", "get_excerpt", "get_sender", "get_due_date"]
    list_select_related = ["user"]
    list_filter = ["state", "category"]
    search_fields = ["id__istartswith", "user__email", "text"]
    # Answerable tickets first, the oldest on top.
    ordering = [IsNull(F("user"), True).asc(), "-state", "created_at"]
    readonly_fields = [
        "get_sender",
        "created_at",
        "get_due_date",
        "state",
        "category",
        "text",
        "render_screenshot",
    ]
    fields = [*readonly_fields, "reply"]
    form = ReplyForm

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: SupportTicket | None = None) -> bool:
        is_answerable = obj is None or (obj.state == TicketState.OPEN and obj.user_id is not None)
        return is_answerable and super().has_change_permission(request, obj)

    def save_model(self, request: HttpRequest, obj: SupportTicket, form: Any, change: bool) -> None:
        try:
            answer_ticket(obj, obj.reply)
        except ConflictError as error:
            self.message_user(request, f"Your reply was not sent. {error}", messages.ERROR)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.serve_screenshot)
        screenshot_url = path("<uuid:ticket_id>/screenshot", view, name="ticket-screenshot")
        return [screenshot_url, *super().get_urls()]

    def serve_screenshot(self, request: HttpRequest, ticket_id: UUID) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        tickets = SupportTicket.objects.exclude(screenshot="")
        return create_screenshot_response(get_object_or_404(tickets, id=ticket_id))

    @admin.display(description="Text")
    def get_excerpt(self, ticket: SupportTicket) -> str:
        return Truncator(ticket.text).chars(80)

    @admin.display(description="From")
    def get_sender(self, ticket: SupportTicket) -> str:
        if ticket.user is None:
            return "Deleted account"
        return f"{ticket.user.display_name} <{ticket.user.email}>"

    @admin.display(description="Reply by")
    def get_due_date(self, ticket: SupportTicket) -> str:
        return f"{get_reply_due_date(ticket.created_at):%a %d %b %Y}"

    @admin.display(description="Screenshot")
    def render_screenshot(self, ticket: SupportTicket) -> str:
        if not ticket.screenshot:
            return "None"
        url = reverse("admin:ticket-screenshot", args=[ticket.id])
        return format_html('<a href="{0}"><img src="{0}" alt="Screenshot" height="480"></a>', url)
