import LanguagesIcon from 'lucide-react-native/icons/languages';
import { partition } from 'es-toolkit';
import { ALL_LANGUAGES, describeLanguageData, LANGUAGES, setLanguageEnabled } from '..';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { Banner, ListRow, Screen, Section, SwitchRow } from '../../../ui';
import { useLanguages, type LanguageState } from './useTools';

export function LanguageSettings() {
  const navigation = useAppNavigation();
  return (
    <Section title="Tools">
      <ListRow
        icon={LanguagesIcon}
        title="Language packs"
        onPress={() => navigation.navigate('LanguagePacks')}
      />
    </Section>
  );
}

function LanguageList({ manifest, enabledLanguages }: LanguageState) {
  const space = useSpace();
  const rows = ALL_LANGUAGES.filter((language) => language !== 'en').map((language) => ({
    language,
    name: LANGUAGES[language].name,
    description: describeLanguageData(manifest, language),
  }));
  const [bundledRows, missingRows] = partition(rows, ({ description }) => description !== null);

  return (
    <>
      {manifest.warning ? <Banner kind="warning" message={manifest.warning} /> : null}
      <Section
        note={`A language that is off is left out of Translate and the Scanner. Packs are part of the app, so nothing is downloaded and no space is freed. ${manifest.attribution}`}
      >
        <ListRow title="English" detail="Always on" />
        {bundledRows.map(({ language, name, description }) => (
          <SwitchRow
            key={language}
            title={name}
            detail={description}
            value={enabledLanguages.includes(language)}
            onChange={(isEnabled) => setLanguageEnabled(space, language, isEnabled)}
          />
        ))}
      </Section>
      {missingRows.length > 0 && (
        <Section title="Not in this build">
          <ListRow title={missingRows.map(({ name }) => name).join(', ')} tone="muted" />
        </Section>
      )}
    </>
  );
}

export function LanguagePacksScreen() {
  const languages = useLanguages();
  return <Screen title="Language packs">{languages && <LanguageList {...languages} />}</Screen>;
}
