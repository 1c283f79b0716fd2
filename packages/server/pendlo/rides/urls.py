"""URLs of the rides endpoints."""

from django.urls import path

from pendlo.rides.views import bookings, chat, commutes, offers, search, series, subscriptions

OFFER = "offers/<uuid:offer_id>"
BOOKING = "bookings/<uuid:booking_id>"

urlpatterns = [
    path("offers", offers.OfferListView.as_view()),
    path("offers/matches", search.MatchListView.as_view()),
    path("offers/defaults", commutes.OfferDefaultsView.as_view()),
    path(OFFER, offers.OfferDetailView.as_view()),
    path(f"{OFFER}/cancel", offers.OfferCancelView.as_view()),
    path(f"{OFFER}/start", offers.OfferStartView.as_view()),
    path(f"{OFFER}/complete", offers.OfferCompleteView.as_view()),
    path(f"{OFFER}/times", search.RideTimesView.as_view()),
    path(f"{OFFER}/bookings", bookings.OfferBookingListView.as_view()),
    path("bookings", bookings.BookingListView.as_view()),
    path(BOOKING, bookings.BookingDetailView.as_view()),
    path(f"{BOOKING}/confirm", bookings.BookingConfirmView.as_view()),
    path(f"{BOOKING}/decline", bookings.BookingDeclineView.as_view()),
    path(f"{BOOKING}/cancel", bookings.BookingCancelView.as_view()),
    path(f"{BOOKING}/location", bookings.BookingLocationView.as_view()),
    path(f"{BOOKING}/follow-ups", bookings.FollowUpListView.as_view()),
    path(f"{BOOKING}/messages", chat.MessageListView.as_view()),
    path(f"{BOOKING}/messages/read", chat.MessageReadView.as_view()),
    path("offer-series", series.SeriesListView.as_view()),
    path("offer-series/<uuid:series_id>", series.SeriesDetailView.as_view()),
    path("offer-subscriptions", subscriptions.SubscriptionListView.as_view()),
    path(
        "offer-subscriptions/<uuid:subscription_id>", subscriptions.SubscriptionDetailView.as_view()
    ),
    path("meeting-points", search.MeetingPointListView.as_view()),
    path("rides/summary", commutes.RideSummaryView.as_view()),
]
