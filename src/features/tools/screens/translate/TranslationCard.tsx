import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useStore } from 'zustand';
import { formatDirection, LANGUAGES, type TranslationRequest } from '../..';
import { counted, listed } from '../../../../base/format';
import type { Translation } from '../../../../engines/tool-messages';
import { useCopy, useDevice } from '../../../../shell/phone';
import { useSession } from '../../../../shell/session';
import {
  Banner,
  BarButton,
  Card,
  Column,
  IconButton,
  Row,
  Section,
  Text,
  useDialogs,
} from '../../../../ui';
import { assistantOf, isModelReady, suggestTranslations } from '../../../assistant';
import { useTextActions } from '../useTextActions';
import { getTextStyle } from './text-style';

export interface TranslationResult {
  request: TranslationRequest;
  translation: Translation;
}

export function TranslationCard({
  request,
  translation: { text, incompleteSentences },
}: TranslationResult) {
  const session = useSession();
  const { model } = assistantOf(session, useDevice());
  const hasModel = useStore(model.state, isModelReady);
  const copyText = useCopy();
  const { toast } = useDialogs();
  const actions = useTextActions(formatDirection(request), text);
  const [alternatives, setAlternatives] = useState<string[]>([]);
  const from = LANGUAGES[request.from].name;
  const to = LANGUAGES[request.to].name;

  async function loadAlternatives() {
    const suggestions = await session.jobs.run('Asking the assistant', ({ signal }) =>
      suggestTranslations(model, { text: request.text, translation: text, from, to }, signal),
    );
    setAlternatives(suggestions);
    if (suggestions.length === 0) toast('The assistant found no other wording.');
  }

  return (
    <>
      {incompleteSentences.length > 0 && (
        <Banner
          kind="warning"
          title={`${counted(incompleteSentences.length, 'sentence')} may not be fully translated`}
          message={listed(incompleteSentences)}
        />
      )}
      <Card>
        <Column gap="xs" aria-live="polite">
          <Text variant="label" tone="accent">
            {to}
          </Text>
          <Text style={getTextStyle(request.to)}>{text}</Text>
        </Column>
        <Row>
          {actions.map((action) => (
            <BarButton key={action.label} {...action} />
          ))}
          {hasModel && (
            <BarButton label="Alternatives" icon={Sparkles} onPress={loadAlternatives} />
          )}
        </Row>
      </Card>
      {alternatives.length > 0 && (
        <Section title="Alternatives" note="From the assistant, which can be wrong.">
          {alternatives.map((alternative, index) => (
            <Row key={alternative}>
              <Column grow padding="lg">
                <Text style={getTextStyle(request.to)}>{alternative}</Text>
              </Column>
              <IconButton
                label={`Copy alternative ${index + 1}`}
                icon={Copy}
                onPress={() => copyText(alternative)}
              />
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
