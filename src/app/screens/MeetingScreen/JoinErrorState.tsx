import AlertIcon from '@material-symbols/svg-400/rounded/videocam_alert.svg';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MessageLayout, SYMBOL_SIZE } from './MessageLayout';

type Props = { message: string; onRetry(): void };

export function JoinErrorState({ message, onRetry }: Props) {
  const navigation = useNavigation();
  return (
    <MessageLayout
      symbol={<Icon source={AlertIcon} size={SYMBOL_SIZE} color="accent" />}
      title="Could not join the meeting"
      message={message}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Go back" variant="neutral" onPress={navigation.goBack} />
    </MessageLayout>
  );
}
