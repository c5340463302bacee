from harbour_jam.core.text_folding import fold_text
from harbour_jam.providers.models import Provider, Room
from harbour_jam.providers.search_terms import parse_search_terms
from harbour_jam.providers.search_vocabulary import TERMS_BY_CONCEPT, TERMS_BY_DISTRICT


def update_search_index(provider: Provider) -> None:
    """Derive the search columns. Call it after changing the profile or any of its offerings."""
    offerings = [offering for offering in provider.offerings if offering.active]
    rooms = [offering for offering in offerings if isinstance(offering, Room)]
    public_text = ", ".join(
        [
            provider.name,
            provider.bio,
            *(offering.name for offering in offerings),
            *(amenity.replace("_", " ") for room in rooms for amenity in room.amenities),
        ]
    )
    concepts = sorted(
        {
            *provider.categories,
            *provider.instruments,
            *(room.room_type for room in rooms),
            *parse_search_terms(public_text).concepts,
        }
    )
    # With the synonyms in search_text, a partly typed term such as "guit" already matches.
    synonyms = [TERMS_BY_CONCEPT[concept] for concept in concepts]
    provider.search_name = fold_text(provider.name)
    provider.search_concepts = concepts
    provider.search_text = fold_text(
        ", ".join([public_text, TERMS_BY_DISTRICT[provider.district], *synonyms])
    )
