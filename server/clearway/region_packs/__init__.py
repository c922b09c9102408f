"""Region packs: the files from which a phone routes and searches. See docs/region-packs.md."""
