"""Write one geotagged sample photo to stdout: `python -m dev.street_scenes > photo.jpg`."""

import sys

from dev.sample_town.town import create_town
from dev.street_scenes.seed import create_photo, select_subjects

town = create_town()
sys.stdout.buffer.write(create_photo(town, next(iter(select_subjects(town)))).getvalue())
