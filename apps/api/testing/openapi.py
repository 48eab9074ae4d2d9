import yaml
from django.conf import settings
from jsonschema import Draft202012Validator

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"
DOCUMENT = yaml.safe_load(OPENAPI_PATH.read_text())

OPERATIONS = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]


def validate_component(value, *names):
    """Raise unless the value matches one of the named schema components."""
    schema = {
        "anyOf": [{"$ref": f"#/components/schemas/{name}"} for name in names],
        "components": DOCUMENT["components"],
    }
    Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER).validate(value)
