import 'reflect-metadata';
import { Buffer } from 'node:buffer';
import { hash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '@pocketcue/relay/receipts/appStore.js';
import { SignJWT } from 'jose';
import { DateTime } from 'luxon';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
const VALIDITY = { years: 1 };

/** Returns {keys, certificate}. Without `issuer` the certificate is self-signed. */
const issueCertificate = async ({ name, isAuthority, extensionOid, issuer }) => {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const subject = `CN=Pocketcue sandbox ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: DateTime.now().minus(VALIDITY).toJSDate(),
    notAfter: DateTime.now().plus(VALIDITY).toJSDate(),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(extensionOid ? [new Extension(extensionOid, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
};

/**
 * Creates an in-memory certificate chain with the structure of the App Store's. Tests pass
 * `overrides` to build defective chains.
 */
export const createSigningChain = async (overrides = {}) => {
  const root = await issueCertificate({ name: 'root', isAuthority: true });
  const intermediate = await issueCertificate({
    name: 'intermediate',
    isAuthority: true,
    extensionOid: INTERMEDIATE_EXTENSION_OID,
    issuer: root,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'receipt signer',
    isAuthority: false,
    extensionOid: LEAF_EXTENSION_OID,
    issuer: intermediate,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    x5c,
    rootFingerprint: hash('sha256', Buffer.from(root.certificate.rawData)),
    signPayload: (payload, header) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.keys.privateKey),
  };
};
