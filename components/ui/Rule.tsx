import { Divider } from 'react-native-paper';

/** The line between the parts of a card, as thick as the card's border. */
export function Rule() {
  return <Divider bold />;
}
