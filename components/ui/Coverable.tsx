import { View, type ViewProps } from 'react-native';

/** While covered, its content is out of reach of screen readers and of the keyboard's focus. */
export function Coverable({ covered, ...props }: ViewProps & { covered: boolean }) {
  const reach = { 'aria-hidden': covered, inert: covered };
  return <View collapsable={false} {...props} {...reach} />;
}
