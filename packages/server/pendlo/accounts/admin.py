"""Back office: companies, commuters and back-office accounts."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from pendlo.accounts.models import BackOfficeAccount, Company, User
from pendlo.accounts.services import revoke_access
from pendlo.accounts.sign_in.errors import SignInError
from pendlo.accounts.sign_in.provider import discover_endpoints

admin.site.site_header = admin.site.site_title = "Pendlo back office"
admin.site.site_url = None


class CompanyForm(forms.ModelForm[Company]):
    oidc_client_secret = forms.CharField(
        label="Client secret",
        widget=forms.PasswordInput(attrs={"autocomplete": "new-password"}),
        max_length=500,
        required=False,
        help_text="Never shown again. Leave it empty to keep the stored secret.",
    )
    oidc_issuer = forms.URLField(
        label="Issuer",
        assume_scheme="https",
        max_length=200,
        help_text="Exactly as in the provider's /.well-known/openid-configuration.",
    )

    class Meta:
        model = Company
        fields = [
            "name",
            "email_domain",
            "oidc_issuer",
            "oidc_client_id",
            "oidc_client_secret",
            "is_active",
        ]

    def clean_oidc_client_secret(self) -> str:
        secret: str = self.cleaned_data["oidc_client_secret"] or self.instance.oidc_client_secret
        if not secret:
            raise forms.ValidationError("Enter the client secret.")
        return secret

    def clean_oidc_issuer(self) -> str:
        issuer: str = self.cleaned_data["oidc_issuer"]
        if "oidc_issuer" in self.changed_data:
            try:
                discover_endpoints(issuer)
            except SignInError as error:
                raise forms.ValidationError(str(error)) from error
        return issuer


@admin.register(Company)
class CompanyAdmin(admin.ModelAdmin[Company]):
    form = CompanyForm
    list_display = ["name", "email_domain", "oidc_issuer", "is_active"]
    search_fields = ["name", "email_domain"]
    ordering = ["name"]

    def save_model(self, request: HttpRequest, obj: Company, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if not obj.is_active:
            revoke_access(obj.users.all())


@admin.register(User)
class CommuterAdmin(admin.ModelAdmin[User]):
    """Shows no places or trips. Sign-in creates a commuter, and only they delete the account."""

    list_display = ["email", "display_name", "company", "is_active"]
    list_select_related = ["company"]
    list_filter = ["is_active", "company"]
    search_fields = ["email", "display_name"]
    ordering = ["email"]
    readonly_fields = ["email", "display_name", "company", "created_at"]
    fields = [*readonly_fields, "is_active"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(username__isnull=True)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        obj.save(update_fields=["is_active"])
        if not obj.is_active:
            revoke_access(User.objects.filter(id=obj.id))


@admin.register(BackOfficeAccount)
class BackOfficeAccountAdmin(UserAdmin[BackOfficeAccount]):
    list_display = ["username", "is_superuser", "is_active", "last_login"]
    list_filter = ["groups", "is_active"]
    search_fields = ["username"]
    fieldsets = [
        (None, {"fields": ["username", "password", "is_active", "is_superuser", "groups"]})
    ]
    add_fieldsets = [(None, {"fields": ["username", "password1", "password2", "groups"]})]

    def get_queryset(self, request: HttpRequest) -> QuerySet[BackOfficeAccount]:
        return super().get_queryset(request).filter(username__isnull=False)

    def save_model(
        self, request: HttpRequest, obj: BackOfficeAccount, form: Any, change: bool
    ) -> None:
        obj.is_staff = True
        super().save_model(request, obj, form, change)
