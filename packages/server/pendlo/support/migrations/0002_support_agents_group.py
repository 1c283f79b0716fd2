"""Creates the group whose members see tickets only."""

from typing import Any

from django.db import migrations


def create_support_agents_group(apps: Any, schema_editor: Any) -> None:
    # Django creates permissions only after the last migration.
    content_type, _ = apps.get_model("contenttypes", "ContentType").objects.get_or_create(
        app_label="support", model="supportticket"
    )
    group, _ = apps.get_model("auth", "Group").objects.get_or_create(name="Support agents")
    for action in ("view", "change"):
        permission, _ = apps.get_model("auth", "Permission").objects.get_or_create(
            content_type=content_type,
            codename=f"{action}_supportticket",
            defaults={"name": f"Can {action} support ticket"},
        )
        group.permissions.add(permission)


class Migration(migrations.Migration):
    dependencies = [
        ("auth", "0012_alter_user_first_name_max_length"),
        ("contenttypes", "0002_remove_content_type_name"),
        ("support", "0001_initial"),
    ]

    operations = [migrations.RunPython(create_support_agents_group, migrations.RunPython.noop)]
