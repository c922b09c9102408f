"""Configuration of the development server."""

from pathlib import Path

from pydantic import HttpUrl, SecretStr

from clearway.settings import Settings, StorageSettings

LOOPBACK_ADDRESS = "127.0.0.1"
OIDC_PATH = "/dev/oidc"
# Browser tests sign in far more often than a person does.
SIGN_INS_PER_HOUR = 100_000


class DevSettings(StorageSettings):
    api_port: int = 8000
    preview_port: int = 8081
    osm_extract_path: Path | None = None
    # npm sets INIT_CWD to the directory in which it was run.
    init_cwd: Path = Path()

    @property
    def api_url(self) -> str:
        return f"http://localhost:{self.api_port}"

    @property
    def smtp_port(self) -> int:
        return self.api_port + 1

    @property
    def oidc_issuer(self) -> str:
        return f"{self.api_url}{OIDC_PATH}"

    @property
    def resolved_extract_path(self) -> Path | None:
        return self.osm_extract_path and self.init_cwd / self.osm_extract_path.expanduser()


def create_api_settings(dev_settings: DevSettings) -> Settings:
    return Settings(
        secret_key=SecretStr("development-secret-key-that-protects-nothing"),
        public_url=HttpUrl(dev_settings.api_url),
        mail_from="sign-in@clearway.example",
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=dev_settings.smtp_port,
        smtp_security="none",
        sso_redirect_uris=[
            "uk.clearway.app://sso",
            f"http://localhost:{dev_settings.preview_port}/sso.html",
        ],
        sign_in_codes_per_address_per_hour=SIGN_INS_PER_HOUR,
        sign_in_requests_per_client_per_hour=SIGN_INS_PER_HOUR,
    )
