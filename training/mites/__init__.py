"""Trains the two networks that find varroa mites on a photo of a board."""
