from clearway.imagery.lookup import find_facing_photo
from clearway.imagery.store import get_photo_path
from dev.sample_town.town import create_town
from dev.sample_town.trips import create_sample_trips
from dev.street_scenes.seed import seed_street_scenes


def test_each_sample_trip_ends_at_a_scene_of_its_own_address(session, settings):
    town = create_town()
    trips = create_sample_trips(town).trips

    seed_street_scenes(session, settings.data_directory, town)

    file_names = [find_facing_photo(session, trip.destination, None)[0].file_name for trip in trips]
    assert file_names == [f"Sample - {trip.search_text}.jpg" for trip in trips]


def test_seeding_replaces_a_scene_whose_file_is_missing(session, settings):
    town = create_town()
    destination = create_sample_trips(town).trips[0].destination
    seed_street_scenes(session, settings.data_directory, town)
    photo, _ = find_facing_photo(session, destination, None)
    get_photo_path(settings.data_directory, photo.id).unlink()

    seed_street_scenes(session, settings.data_directory, town)

    photo, _ = find_facing_photo(session, destination, None)
    assert get_photo_path(settings.data_directory, photo.id).exists()
