"""The interpretation of OpenStreetMap tags. Every function here is pure."""
