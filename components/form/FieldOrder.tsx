import { createContext, type Dispatch, type ReactNode, type SetStateAction, use, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

/** React Native's refs are DOM-like nodes, although its types do not say so yet. */
type InputNode = TextInput & Node;

const FOLLOWS = 4;

const inReadingOrder = (first: TextInput, second: TextInput) =>
  (first as InputNode).compareDocumentPosition(second as InputNode) & FOLLOWS ? -1 : 1;

const InputsContext = createContext<TextInput[]>([]);
const SetInputsContext = createContext<Dispatch<SetStateAction<TextInput[]>> | null>(null);

/** Keeps the text fields inside it in reading order, however late each was mounted. Each screen and sheet has one. */
export function FieldOrder({ children }: { children: ReactNode }) {
  const [inputs, setInputs] = useState<TextInput[]>([]);
  return (
    <SetInputsContext value={setInputs}>
      <InputsContext value={inputs}>{children}</InputsContext>
    </SetInputsContext>
  );
}

/** Enters an input into the order, and gives the one after it. */
export function useNextInput(input: TextInput | null): TextInput | undefined {
  const inputs = use(InputsContext);
  const setInputs = use(SetInputsContext);
  useEffect(() => {
    if (!input || !setInputs) return;
    setInputs((others) => [...others, input].sort(inReadingOrder));
    return () => setInputs((all) => all.filter((other) => other !== input));
  }, [input, setInputs]);
  return inputs.find((_, index) => inputs[index - 1] === input);
}
