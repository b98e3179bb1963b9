import { Text } from '../Text';

/** For the footer of a long form, whose mistake may have scrolled out of view. */
export const LookAbove = () => (
  <Text color="danger" centered>
    Something above needs another look.
  </Text>
);
