import {
  createContext,
  type Dispatch,
  type ReactNode,
  type RefObject,
  type SetStateAction,
  startTransition,
  use,
  useEffect,
  useState,
} from 'react';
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
export function useNextInput(inputRef: RefObject<TextInput | null>): TextInput | undefined {
  const [input, setInput] = useState<TextInput | null>(null);
  const inputs = use(InputsContext);
  const setInputs = use(SetInputsContext);
  useEffect(() => {
    const mountedInput = inputRef.current;
    if (!mountedInput || !setInputs) return;
    // These updates re-render every field of the form, so they must not block its first paint.
    startTransition(() => {
      setInput(mountedInput);
      setInputs((others) => [...others, mountedInput].sort(inReadingOrder));
    });
    return () => startTransition(() => setInputs((all) => all.filter((other) => other !== mountedInput)));
  }, [inputRef, setInputs]);
  return inputs.find((_, index) => inputs[index - 1] === input);
}
