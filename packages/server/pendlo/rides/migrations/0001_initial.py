"""Creates the ride tables."""

import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="RideOffer",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "request_id",
                    models.UUIDField(help_text="The client's idempotency key.", null=True),
                ),
                ("origin_lat", models.FloatField()),
                ("origin_lon", models.FloatField()),
                ("dest_lat", models.FloatField()),
                ("dest_lon", models.FloatField()),
                ("meeting_point_name", models.CharField(max_length=120)),
                ("destination_name", models.CharField(max_length=120)),
                ("seats_total", models.PositiveSmallIntegerField()),
                ("flex_min", models.PositiveSmallIntegerField(default=0)),
                ("max_detour_min", models.PositiveSmallIntegerField(default=5)),
                ("car_text", models.CharField(blank=True, max_length=80)),
                ("note", models.CharField(blank=True, max_length=200)),
                ("company_only", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("depart_at", models.DateTimeField()),
                (
                    "direct_arrive_at",
                    models.DateTimeField(help_text="The arrival without any detour."),
                ),
                ("distance_meters", models.PositiveIntegerField()),
                ("polyline", models.TextField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("full", "Full"),
                            ("started", "Started"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="open",
                        max_length=10,
                    ),
                ),
                ("confirmed_count", models.PositiveSmallIntegerField(default=0)),
                ("confirmed_detour_min", models.PositiveSmallIntegerField(default=0)),
                (
                    "series_date",
                    models.DateField(help_text="The date of the outbound trip.", null=True),
                ),
                ("is_return", models.BooleanField(default=False)),
                (
                    "driver",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="OfferSeries",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "request_id",
                    models.UUIDField(help_text="The client's idempotency key.", null=True),
                ),
                ("origin_lat", models.FloatField()),
                ("origin_lon", models.FloatField()),
                ("dest_lat", models.FloatField()),
                ("dest_lon", models.FloatField()),
                ("meeting_point_name", models.CharField(max_length=120)),
                ("destination_name", models.CharField(max_length=120)),
                ("seats_total", models.PositiveSmallIntegerField()),
                ("flex_min", models.PositiveSmallIntegerField(default=0)),
                ("max_detour_min", models.PositiveSmallIntegerField(default=5)),
                ("car_text", models.CharField(blank=True, max_length=80)),
                ("note", models.CharField(blank=True, max_length=200)),
                ("company_only", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "weekdays",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.PositiveSmallIntegerField(),
                        help_text="1 is Monday.",
                        size=None,
                    ),
                ),
                ("depart_time", models.TimeField(help_text="Local time.")),
                (
                    "return_time",
                    models.TimeField(help_text="On the next day if before depart_time.", null=True),
                ),
                ("skips_holidays", models.BooleanField(default=True)),
                ("starts_on", models.DateField()),
                (
                    "driver",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Booking",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "request_id",
                    models.UUIDField(help_text="The client's idempotency key.", null=True),
                ),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("requested", "Requested"),
                            ("confirmed", "Confirmed"),
                            ("declined", "Declined"),
                            ("cancelled", "Cancelled"),
                            ("completed", "Completed"),
                        ],
                        default="requested",
                        max_length=10,
                    ),
                ),
                (
                    "end_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("declinedByDriver", "Declined By Driver"),
                            ("unanswered", "Unanswered"),
                            ("cancelledByPassenger", "Cancelled By Passenger"),
                            ("cancelledByDriver", "Cancelled By Driver"),
                            ("offerCancelled", "Offer Cancelled"),
                        ],
                        max_length=20,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("pickup_lat", models.FloatField()),
                ("pickup_lon", models.FloatField()),
                ("pickup_name", models.CharField(max_length=120)),
                ("pickup_at", models.DateTimeField()),
                ("dropoff_lat", models.FloatField()),
                ("dropoff_lon", models.FloatField()),
                ("dropoff_name", models.CharField(max_length=120)),
                (
                    "direct_dropoff_at",
                    models.DateTimeField(help_text="Without other passengers' detours."),
                ),
                ("detour_min", models.PositiveSmallIntegerField(default=0)),
                ("trip_start_lat", models.FloatField()),
                ("trip_start_lon", models.FloatField()),
                ("trip_end_lat", models.FloatField()),
                ("trip_end_lon", models.FloatField()),
                ("trip_arrive_by", models.DateTimeField()),
                ("is_reminder_sent", models.BooleanField(default=False)),
                ("is_pickup_reached", models.BooleanField(default=False)),
                ("is_dropped_off", models.BooleanField(default=False)),
                (
                    "passenger",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "offer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="bookings",
                        to="rides.rideoffer",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DriverLocation",
            fields=[
                (
                    "offer",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="location",
                        serialize=False,
                        to="rides.rideoffer",
                    ),
                ),
                ("lat", models.FloatField()),
                ("lon", models.FloatField()),
                ("heading", models.FloatField(null=True)),
                ("at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="OfferNotice",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "offer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="rides.rideoffer",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="rideoffer",
            name="series",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="offers",
                to="rides.offerseries",
            ),
        ),
        migrations.CreateModel(
            name="OfferSubscription",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("start_lat", models.FloatField()),
                ("start_lon", models.FloatField()),
                ("start_name", models.CharField(max_length=120)),
                ("end_lat", models.FloatField()),
                ("end_lon", models.FloatField()),
                ("end_name", models.CharField(max_length=120)),
                ("time", models.DateTimeField(db_index=True)),
                (
                    "time_kind",
                    models.CharField(
                        choices=[("depart", "Depart"), ("arrive", "Arrive")], max_length=6
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SubscriptionCheck",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "offer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="rides.rideoffer",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ChatMessage",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("client_message_id", models.UUIDField(default=uuid.uuid4)),
                ("text", models.CharField(max_length=1000)),
                ("is_read", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "booking",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="messages",
                        to="rides.booking",
                    ),
                ),
                (
                    "sender",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["booking", "created_at"], name="chatmessage_history"),
                    models.Index(
                        condition=models.Q(("is_read", False)),
                        fields=["booking", "sender"],
                        name="chatmessage_unread",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("booking", "sender", "client_message_id"),
                        name="chatmessage_stored_once",
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="booking",
            index=models.Index(
                condition=models.Q(("state__in", ("requested", "confirmed"))),
                fields=["state", "offer"],
                name="booking_active",
            ),
        ),
        migrations.AddConstraint(
            model_name="booking",
            constraint=models.UniqueConstraint(
                condition=models.Q(("state__in", ("requested", "confirmed"))),
                fields=("offer", "passenger"),
                name="booking_one_active_per_passenger",
            ),
        ),
        migrations.AddConstraint(
            model_name="booking",
            constraint=models.UniqueConstraint(
                fields=("offer", "passenger", "request_id"), name="booking_request_id_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="offernotice",
            constraint=models.UniqueConstraint(fields=("user", "offer"), name="offernotice_unique"),
        ),
        migrations.AddIndex(
            model_name="rideoffer",
            index=models.Index(
                condition=models.Q(("state__in", ("open", "full", "started"))),
                fields=["depart_at"],
                name="rideoffer_matching",
            ),
        ),
        migrations.AddIndex(
            model_name="rideoffer",
            index=models.Index(fields=["driver", "depart_at"], name="rideoffer_driver_departure"),
        ),
        migrations.AddConstraint(
            model_name="rideoffer",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("flex_min__lte", 15),
                    ("max_detour_min__lte", 15),
                    ("seats_total__range", (1, 4)),
                ),
                name="rideoffer_values_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="rideoffer",
            constraint=models.UniqueConstraint(
                fields=("driver", "request_id"), name="rideoffer_request_id_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="rideoffer",
            constraint=models.CheckConstraint(
                condition=models.Q(("confirmed_count__lte", models.F("seats_total"))),
                name="rideoffer_not_overbooked",
            ),
        ),
        migrations.AddConstraint(
            model_name="rideoffer",
            constraint=models.CheckConstraint(
                condition=models.Q(("confirmed_detour_min__lte", models.F("max_detour_min"))),
                name="rideoffer_detours_within_limit",
            ),
        ),
        migrations.AddConstraint(
            model_name="rideoffer",
            constraint=models.UniqueConstraint(
                fields=("series", "series_date", "is_return"), name="rideoffer_occurrence_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="offerseries",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("flex_min__lte", 15),
                    ("max_detour_min__lte", 15),
                    ("seats_total__range", (1, 4)),
                ),
                name="offerseries_values_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="offerseries",
            constraint=models.UniqueConstraint(
                fields=("driver", "request_id"), name="offerseries_request_id_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="offersubscription",
            constraint=models.UniqueConstraint(
                fields=(
                    "user",
                    "start_lat",
                    "start_lon",
                    "end_lat",
                    "end_lon",
                    "time",
                    "time_kind",
                ),
                name="offersubscription_search_unique",
            ),
        ),
    ]
