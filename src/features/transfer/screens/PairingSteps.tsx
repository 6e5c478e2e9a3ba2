import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QrCode } from '../../../shell/QrCode';
import {
  Button,
  Card,
  Column,
  radius,
  Row,
  Text,
  useDialogs,
  useTheme,
  type Action,
} from '../../../ui';

const FINGERPRINT_HELP = [
  'Chrome or Edge: click “Not secure” beside the address, then the line about the certificate. Read the SHA-256 fingerprint of the certificate, not that of the public key.',
  'Firefox: on the warning, click “Advanced”, then “View Certificate”.',
  'Safari: on the warning, click “Show Details”, then “view the certificate”.',
  'If all of it matches, nobody is between the computer and this phone. Go on past the warning, under “Advanced” or “Show Details”.',
].join('\n\n');

/** The fingerprint and the code keep their order in a right-to-left locale. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

function Step({ number, title, children }: { number: number; title: string; children: ReactNode }) {
  return (
    <Card>
      <Text role="heading" variant="strong">
        <Text variant="strong" tone="accent">{`${number}. `}</Text>
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function AddressStep({ url }: { url: string }) {
  return (
    <Step number={1} title="Open this on the computer">
      <Text variant="strong" figures maxFontSizeMultiplier={1.2}>
        {url}
      </Text>
      <Row wrap gap="md" style={styles.centered}>
        <Text variant="small" tone="muted" style={styles.explanation}>
          The browser will warn that the connection is not private. That is expected: this phone has
          just made its own certificate, and no browser knows it.
        </Text>
        <View style={styles.qr}>
          <QrCode text={url} label="QR code of the address" />
        </View>
      </Row>
    </Step>
  );
}

interface FingerprintStepProps {
  fingerprint: string;
  onConfirm: Action;
  onReject: Action;
}

/** The buttons are not in the footer, so that a small screen shows the fingerprint before them. */
export function FingerprintStep({ fingerprint, onConfirm, onReject }: FingerprintStepProps) {
  const { color } = useTheme();
  const dialogs = useDialogs();
  const hexBytes = fingerprint.toUpperCase().match(/../g) ?? [];
  return (
    <Step number={2} title="Check that it is this phone">
      <Text variant="small" tone="muted">
        View the certificate in the browser. Its SHA-256 fingerprint must be this, from start to
        end. Capitals and colons do not matter.
      </Text>
      <Column
        accessible
        role="img"
        aria-label={`Fingerprint ${hexBytes.join(' ')}`}
        gap="xs"
        padding="md"
        style={[styles.panel, LEFT_TO_RIGHT, { backgroundColor: color.fill }]}
      >
        {chunk(hexBytes, 8).map((rowBytes, rowIndex) => (
          <Row key={rowIndex}>
            {rowBytes.map((hexByte, columnIndex) => (
              <Text
                key={columnIndex}
                variant="strong"
                centered
                maxFontSizeMultiplier={1.2}
                style={styles.hexByte}
              >
                {hexByte}
              </Text>
            ))}
          </Row>
        ))}
      </Column>
      <Button
        kind="plain"
        label="Where do I find it?"
        onPress={() =>
          dialogs.tell({ title: 'Finding the fingerprint', message: FINGERPRINT_HELP })
        }
      />
      <Row wrap gap="sm">
        <Button grow kind="secondary" label="It differs" onPress={onReject} />
        <Button grow label="Fingerprint matches" onPress={onConfirm} />
      </Row>
    </Step>
  );
}

export function CodeWords({ code }: { code: string[] }) {
  const { color } = useTheme();
  const { fontScale } = useWindowDimensions();
  const wordStyle = { backgroundColor: color.accentSoft, minWidth: 124 * fontScale };
  return (
    <Row wrap gap="sm" role="list" aria-label="The six words" style={LEFT_TO_RIGHT}>
      {code.map((word, index) => (
        <Row
          key={index}
          role="listitem"
          gap="sm"
          padding="md"
          style={[styles.panel, styles.word, wordStyle]}
        >
          <Text variant="small" tone="muted" figures>
            {index + 1}
          </Text>
          <Text variant="strong">{word}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function CodeStep({ url, code }: { url: string; code: string[] }) {
  return (
    <>
      <Step number={3} title="Type these words on the computer">
        <CodeWords code={code} />
        <Text variant="small" tone="muted">
          They are the key to this transfer. Type them only into the page whose fingerprint you
          checked.
        </Text>
      </Step>
      <Card>
        <Text variant="small" tone="muted" centered>
          Waiting for the computer at
        </Text>
        <Text variant="strong" centered figures>
          {url}
        </Text>
        <QrCode text={url} label="QR code of the address" maxSide={160} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  explanation: { flexGrow: 1, flexBasis: 160 },
  qr: { width: 128 },
  panel: { borderRadius: radius.md },
  hexByte: { flex: 1 },
  word: { flexGrow: 1, flexBasis: '40%' },
});
