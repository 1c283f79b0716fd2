"""Ride offers, bookings, chat and the driver's location."""
