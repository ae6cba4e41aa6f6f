import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Card from './Card';
import DisclosureButton from './DisclosureButton';

/**
 * A row that opens `children` on a tap; while it is closed they are not mounted. It is a card unless
 * `isPlain`. Other props go to DisclosureButton.
 */
export default function Disclosure({ isPlain, children, ...buttonProps }) {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const Container = isPlain ? View : Card;
  return (
    <Container style={tw`gap-0 py-0`}>
      <DisclosureButton isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} {...buttonProps} />
      {isOpen && <View style={tw`gap-3 pb-2`}>{children}</View>}
    </Container>
  );
}
