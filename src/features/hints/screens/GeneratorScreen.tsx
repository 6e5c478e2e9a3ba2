import { clamp, xor } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import {
  CHARACTER_SETS,
  checkRecipe,
  generatePassword,
  MAX_LENGTH,
  MIN_LENGTH,
  type CharacterSet,
} from '..';
import type { Cipher } from '../../../device/cipher';
import { useCopy, useDevice } from '../../../shell/phone';
import { fold } from '../../../storage/search';
import { Button, IconButton, Row, Screen, Section, SwitchRow, TextField } from '../../../ui';
import { PasswordCard } from './PasswordCard';

const SET_OPTIONS: { set: CharacterSet; title: string; detail: string }[] = [
  { set: 'lower', title: 'Lower case', detail: 'a–z' },
  { set: 'upper', title: 'Upper case', detail: 'A–Z' },
  { set: 'digits', title: 'Digits', detail: '0–9' },
  { set: 'symbols', title: 'Symbols', detail: Array.from(CHARACTER_SETS.symbols).join(' ') },
];

interface GeneratorInput {
  lengthText: string;
  sets: CharacterSet[];
}

const DEFAULT_INPUT: GeneratorInput = { lengthText: '20', sets: SET_OPTIONS.map(({ set }) => set) };

/** Validates `input` and generates a password from it. `password` is empty if `input` is invalid. */
function createGeneratorState(cipher: Cipher, input: GeneratorInput) {
  // `fold` converts the digits of any script to ASCII.
  const recipe = { length: Number(fold(input.lengthText)), sets: input.sets };
  const errors = checkRecipe(recipe);
  const password = Object.keys(errors).length > 0 ? '' : generatePassword(cipher, recipe);
  return { input, recipe, errors, password };
}

export function GeneratorScreen() {
  const { cipher } = useDevice();
  const copyText = useCopy();
  const [{ input, recipe, errors, password }, setState] = useState(() =>
    createGeneratorState(cipher, DEFAULT_INPUT),
  );

  function regeneratePassword(changes: Partial<GeneratorInput>) {
    setState(createGeneratorState(cipher, { ...input, ...changes }));
  }

  function adjustLength(delta: number) {
    const length = clamp(Math.round(recipe.length || 0) + delta, MIN_LENGTH, MAX_LENGTH);
    regeneratePassword({ lengthText: String(length) });
  }

  return (
    <Screen
      title="Password generator"
      footer={
        <Row wrap gap="sm">
          <Button
            grow
            kind="secondary"
            label="Another"
            icon={RefreshCw}
            disabled={!password}
            onPress={() => regeneratePassword({})}
          />
          <Button
            grow
            label="Copy"
            icon={Copy}
            disabled={!password}
            onPress={() => copyText(password)}
          />
        </Row>
      }
    >
      <PasswordCard
        password={password}
        recipe={recipe}
        placeholder={errors.sets ?? 'Choose a length.'}
      />
      <TextField
        selectTextOnFocus
        label="Length"
        inputMode="numeric"
        help={`From ${MIN_LENGTH} to ${MAX_LENGTH} characters`}
        value={input.lengthText}
        error={errors.length}
        onChangeText={(lengthText) => regeneratePassword({ lengthText })}
        trailing={
          <>
            <IconButton
              label="Shorter"
              icon={Minus}
              disabled={recipe.length <= MIN_LENGTH}
              onPress={() => adjustLength(-1)}
            />
            <IconButton
              label="Longer"
              icon={Plus}
              disabled={recipe.length >= MAX_LENGTH}
              onPress={() => adjustLength(1)}
            />
          </>
        }
      />
      <Section
        title="Characters"
        note="The password is never saved. It is gone when you leave this screen or the app locks."
      >
        {SET_OPTIONS.map(({ set, title, detail }) => (
          <SwitchRow
            key={set}
            title={title}
            detail={detail}
            value={input.sets.includes(set)}
            onChange={() => regeneratePassword({ sets: xor(input.sets, [set]) })}
          />
        ))}
      </Section>
    </Screen>
  );
}
