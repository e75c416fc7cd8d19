from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dvorik.places.models import Address, Place
from dvorik.places.osm_reader import PlaceRecord, UnreadableExtractError, read_place_records
from dvorik.places.services import EmptyImportError, replace_places

PROGRESS_INTERVAL = 10_000


class Command(BaseCommand):
    help = "Replaces the searchable places with those of an OpenStreetMap extract."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("extract_file", type=Path, help="for example city.osm.pbf")

    def handle(self, *args: Any, extract_file: Path, **options: Any) -> None:
        if not extract_file.is_file():
            raise CommandError(f"{extract_file} does not exist or is not a file.")
        self.stdout.write(f"Reading {extract_file}")
        try:
            replace_places(records=self.report_progress(read_place_records(extract_file)))
        except (EmptyImportError, UnreadableExtractError) as error:
            raise CommandError(f"{error}. The current places are unchanged.") from error
        self.stdout.write(
            f"Imported {Address.objects.count():,} addresses and "
            f"{Place.objects.count():,} streets, stations and landmarks"
        )

    def report_progress(self, records: Iterable[PlaceRecord]) -> Iterator[PlaceRecord]:
        for record_count, record in enumerate(records, start=1):
            if record_count % PROGRESS_INTERVAL == 0:
                self.stdout.write(f"Read {record_count:,} records")
            yield record
        self.stdout.write("Building the search index")
