from itertools import islice

from osmium.osm import TagList


def read_tags(tag_list: TagList) -> dict[str, str]:
    # Exhausting osmium's iterator throws a C++ exception, which costs more than reading the tags.
    return dict(islice(tag_list, len(tag_list)))
