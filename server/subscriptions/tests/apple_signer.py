"""Signs payloads with a generated certificate chain that has the structure of Apple's."""

import base64
import time

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from subscriptions.tests.factories import FUTURE, PAST

CERTIFICATE_SIGNING_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


class Identity:
    """A private key and its certificate, self-signed if there is no `issuer`."""

    def __init__(self, name, *, is_ca, issuer=None, marker_oid=None, expires_at=FUTURE):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(PAST)
            .not_valid_after(expires_at)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(issuer_key_id, critical=False)
        )
        if is_ca:
            builder = builder.add_extension(CERTIFICATE_SIGNING_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256())


class AppleSigner:
    def __init__(
        self,
        root=None,
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_oid="1.2.840.113635.100.6.11.1",
        leaf_expires_at=FUTURE,
    ):
        self.root = root or Identity("Root", is_ca=True)
        intermediate = Identity(
            "Intermediate", is_ca=True, issuer=self.root, marker_oid=intermediate_oid
        )
        leaf = Identity(
            "Leaf",
            is_ca=False,
            issuer=intermediate,
            marker_oid=leaf_oid,
            expires_at=leaf_expires_at,
        )
        self.key = jwt.Key.load(leaf.key, "ES256")
        self.encoded_chain = [
            base64.b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload):
        claims = {"signedDate": int(time.time() * 1000), **payload}
        return jwt.encode(claims, self.key, "ES256", headers={"x5c": self.encoded_chain})
