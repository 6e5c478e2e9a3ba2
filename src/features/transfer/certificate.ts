import { hex } from '@scure/base';
import type forge from 'node-forge';
import { DAY } from '../../base/calendar';
import type { Device } from '../../device';
import type { Bytes } from '../../device/bytes';

const SHA256_WITH_RSA_OID = '1.2.840.113549.1.1.11';
/** The GeneralName tag of an IP address (RFC 5280). */
const IP_ADDRESS_TAG = 7;

/**
 * Creates a self-signed certificate for the IP `address`. Native code generates the key and the
 * signature; node-forge only encodes them. `fingerprint` is the certificate's SHA-256 in hex.
 */
export async function createCertificate(
  { cipher, clock }: Pick<Device, 'cipher' | 'clock'>,
  address: string,
): Promise<{ pkcs12: Bytes; fingerprint: string }> {
  // Imported lazily to keep it out of app startup.
  const { asn1, pkcs12, pki, util } = (await import('node-forge')).default;
  const decodeDer = (der: Bytes) => asn1.fromDer(util.binary.raw.encode(der));
  const encodeDer = (value: forge.asn1.Asn1): Bytes =>
    new Uint8Array(util.binary.raw.decode(asn1.toDer(value).getBytes()));

  const { publicKey, privateKey } = await cipher.rsaKeyPair();
  const certificate = pki.createCertificate();
  const subject = [{ name: 'commonName', value: address }];
  certificate.publicKey = pki.publicKeyFromAsn1(decodeDer(publicKey));
  // The leading byte keeps the DER integer positive.
  certificate.serialNumber = `01${hex.encode(cipher.randomBytes(15))}`;
  // Tolerates a day of clock skew between the phone and the computer.
  certificate.validity.notBefore = new Date(clock.now() - DAY);
  certificate.validity.notAfter = new Date(clock.now() + 2 * DAY);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'keyUsage', digitalSignature: true, keyEncipherment: true },
    { name: 'extKeyUsage', serverAuth: true },
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_TAG, ip: address }] },
  ]);

  certificate.signatureOid = SHA256_WITH_RSA_OID;
  certificate.siginfo.algorithmOid = SHA256_WITH_RSA_OID;
  certificate.signature = '';
  const [tbsCertificate] = pki.certificateToAsn1(certificate).value as [forge.asn1.Asn1];
  const signature = await cipher.rsaSign(privateKey, encodeDer(tbsCertificate));
  certificate.signature = util.binary.raw.encode(signature);

  const hash = cipher.sha256();
  hash.update(encodeDer(pki.certificateToAsn1(certificate)));
  // Android requires 3DES here. The password is empty, so a higher iteration count protects nothing.
  const options = { algorithm: '3des', count: 2, friendlyName: 'transfer' } as const;
  const signingKey = pki.privateKeyFromAsn1(decodeDer(privateKey));
  return {
    pkcs12: encodeDer(pkcs12.toPkcs12Asn1(signingKey, certificate, '', options)),
    fingerprint: hex.encode(hash.digest()),
  };
}
