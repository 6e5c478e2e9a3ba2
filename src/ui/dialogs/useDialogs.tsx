import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { Button, type Command } from '../Button';
import type { Option } from '../choices';
import { Icon } from '../Icon';
import { ListRow, Section } from '../rows';
import { useOverlays, type Overlays } from './context';
import { PromptSheet, type Prompt } from './PromptSheet';
import { Sheet } from './Sheet';

interface Words {
  title: string;
  message?: string;
}

interface Question extends Words {
  action: string;
  cancel?: string;
  destructive?: boolean;
}

interface Details {
  detail?: string;
  destructive?: boolean;
}

interface Choice<Value> extends Words {
  options: readonly (Option<Value> & Details)[];
  selected?: Value;
}

function dialogsOver({ open, toast }: Overlays) {
  const choose = <Value,>({ options, selected, ...words }: Choice<Value>) =>
    open<Value>((close) => (
      <Sheet
        {...words}
        buttons={<Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />}
      >
        <Section>
          {options.map(({ value, label, icon, detail, destructive }, index) => (
            <ListRow
              key={index}
              title={label}
              detail={detail}
              icon={icon}
              tone={destructive ? 'danger' : undefined}
              trailing={value === selected && <Icon glyph={Check} tone="accent" />}
              onPress={() => close(value)}
            />
          ))}
        </Section>
      </Sheet>
    ));

  return {
    open,
    toast,
    /** Resolves to the chosen value, or to null. */
    choose,
    /** Offers commands, and runs the one that is chosen. A `false` entry is left out. */
    async menu(title: string, commands: ((Command & Details) | false)[]): Promise<void> {
      const options = commands
        .filter((command) => command !== false)
        .map((command) => ({ ...command, value: command }));
      await (await choose({ title, options }))?.onPress();
    },
    async confirm({
      action,
      cancel = 'Cancel',
      destructive,
      ...words
    }: Question): Promise<boolean> {
      const answer = await open<boolean>((close) => (
        <Sheet
          {...words}
          buttons={
            <>
              <Button grow kind="secondary" label={cancel} onPress={() => close(false)} />
              <Button
                grow
                kind={destructive ? 'danger' : 'primary'}
                label={action}
                onPress={() => close(true)}
              />
            </>
          }
        />
      ));
      return answer === true;
    },
    async tell(words: Words): Promise<void> {
      await open((close) => (
        <Sheet {...words} buttons={<Button grow label="OK" onPress={() => close(null)} />} />
      ));
    },
    /** Asks for one line of text. Resolves to it once it is saved, or to null. */
    prompt: (prompt: Prompt) =>
      open<string>((close) => <PromptSheet prompt={prompt} close={close} />),
  };
}

export function useDialogs() {
  const overlays = useOverlays();
  return useMemo(() => dialogsOver(overlays), [overlays]);
}
