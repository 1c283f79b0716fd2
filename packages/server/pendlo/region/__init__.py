"""Region data: import, stations, points of interest and address search."""
