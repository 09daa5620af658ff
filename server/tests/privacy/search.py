from tests.support.database import dump_tables
from tests.support.files import list_stored_files


def find_stored_values(settings, values):
    """Return (location, value) for each of `values` in any table or any stored file."""
    contents = {name: "".join(rows) for name, rows in dump_tables(settings.database_url).items()}
    for path in list_stored_files(settings):
        contents[path.name] = path.name + path.read_bytes().decode("latin-1")
    return [
        (location, value)
        for location, content in contents.items()
        for value in values
        if value.lower() in content.lower()
    ]
