import { FooterBar } from '../../components/FooterBar';
import { Text } from '../../components/Text';

export function ReadOnlyNotice() {
  return (
    <FooterBar>
      <Text variant="secondary" color="textSecondary" align="center">
        This person can no longer receive messages.
      </Text>
    </FooterBar>
  );
}
