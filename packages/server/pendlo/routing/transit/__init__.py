"""Range RAPTOR over the timetable."""
