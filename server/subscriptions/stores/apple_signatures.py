"""Verifies the JWS values that the App Store signs, against Apple's pinned root certificate."""

import base64
from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from django.conf import settings

# Apple's root also certifies other issuers. These extensions mark the App Store's own chain.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class InvalidSignatureError(Exception):
    pass


def parse_timestamp(epoch_ms: float) -> datetime:
    return datetime.fromtimestamp(0, UTC) + timedelta(milliseconds=epoch_ms)


def verify_chain(encoded_chain: list[str], signed_at: datetime) -> jwt.Key:
    """Returns the key of the leaf certificate. The root in `encoded_chain` is ignored."""
    leaf, intermediate, _ = (
        x509.load_der_x509_certificate(base64.b64decode(entry)) for entry in encoded_chain
    )
    root = x509.load_pem_x509_certificate(settings.APP_STORE_ROOT_CERTIFICATE_PATH.read_bytes())
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default leaf policy requires a subjectAltName, which Apple's leaf does not have.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    verifier.verify(leaf, [intermediate])
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic-curve key")
    return jwt.Key.load(public_key, "ES256")


def verify_signed_payload(signed_payload: str) -> dict[str, Any]:
    try:
        unverified = jwt.decode_complete(signed_payload, options={"verify_signature": False})
        signed_at = parse_timestamp(unverified["payload"]["signedDate"])
        public_key = verify_chain(unverified["header"]["x5c"], signed_at)
        return jwt.decode(signed_payload, public_key, algorithms=["ES256"])
    except (jwt.PyJWTError, VerificationError, x509.ExtensionNotFound) as error:
        raise InvalidSignatureError("The payload is not signed by the App Store.") from error
    except (KeyError, OverflowError, TypeError, ValueError, x509.InvalidVersion) as error:
        raise InvalidSignatureError("The x5c header or signedDate is malformed.") from error
