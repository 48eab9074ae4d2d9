DEFAULT_LOCALE = "en"

# BCP 47 tags of the app's languages.
LOCALES = [
    "en", "ar", "cs", "da", "de", "el", "es", "fi", "fr", "he", "hi", "id", "it",
    "ja", "ko", "nl", "pl", "pt-BR", "ru", "sv", "tr", "uk", "vi", "zh-Hans", "zh-Hant",
]  # fmt: skip
