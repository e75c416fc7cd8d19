MOSCOW_BBOX = "37.5,55.7,37.7,55.8"


def request_markers(api_client, **parameters):
    return api_client.get("/spaces", {"bbox": MOSCOW_BBOX, **parameters})


def list_pin_ids(api_client, **parameters):
    return {pin["id"] for pin in request_markers(api_client, **parameters).json()["pins"]}


def list_results(api_client, **parameters):
    return api_client.get("/spaces/search", {"bbox": MOSCOW_BBOX, **parameters}).json()["results"]


def get_ids(*spaces):
    return {str(space.id) for space in spaces}
