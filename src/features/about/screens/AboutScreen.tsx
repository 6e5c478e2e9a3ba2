import Code from 'lucide-react-native/icons/code';
import Scale from 'lucide-react-native/icons/scale';
import { paragraphsOf, readNotices } from '..';
import { sentenceFor } from '../../../base/failure';
import { useLoaded } from '../../../shell/loading';
import { useCopy, useDevice } from '../../../shell/phone';
import {
  Banner,
  Button,
  Card,
  Column,
  List,
  ListRow,
  Screen,
  Section,
  Sheet,
  Text,
  useDialogs,
} from '../../../ui';

export function AboutScreen() {
  const { assets } = useDevice();
  const dialogs = useDialogs();
  const copy = useCopy();
  const { value: notices, error } = useLoaded('notices', () => readNotices(assets));
  if (!notices)
    return (
      <Screen title="Licence and source">
        {error ? <Banner kind="danger" message={sentenceFor(error)} /> : null}
      </Screen>
    );
  const { version, sourceUrl, licence, thirdParty } = notices;

  const show = (title: string, text: string) =>
    dialogs.open((close) => (
      <Sheet title={title} buttons={<Button grow label="Close" onPress={() => close(null)} />}>
        {paragraphsOf(text).map((paragraph, index) => (
          <Text key={index} variant="small">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    ));

  const header = (
    <Column gap="lg">
      <Card>
        <Text variant="strong">Toolkit {version}</Text>
        <Text tone="muted">
          This is free software under the GNU Affero General Public License, version 3, with no
          warranty. You may study, change and share it, and whoever gave it to you must offer you
          its source code.
        </Text>
      </Card>
      <Section>
        <ListRow icon={Scale} title="Read the licence" onPress={() => show('AGPL-3.0', licence)} />
        {sourceUrl !== null && (
          <ListRow
            icon={Code}
            title="Copy the source code’s address"
            detail={sourceUrl}
            onPress={() => copy(sourceUrl)}
          />
        )}
      </Section>
      <Text role="heading" variant="label" tone="muted">
        Third-party licences
      </Text>
    </Column>
  );

  return (
    <Screen title="Licence and source" scroll={false}>
      <List
        header={header}
        items={thirdParty}
        render={(notice) => (
          <ListRow
            title={notice.id}
            detail={notice.licence}
            onPress={() => show(notice.id, notice.text)}
          />
        )}
      />
    </Screen>
  );
}
