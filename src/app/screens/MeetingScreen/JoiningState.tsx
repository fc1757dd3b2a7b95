import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { MessageLayout, SYMBOL_SIZE } from './MessageLayout';

export function JoiningState() {
  const navigation = useNavigation();
  return (
    <MessageLayout symbol={<Spinner size={SYMBOL_SIZE} color="accent" />} title="Joining the meeting…">
      <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
    </MessageLayout>
  );
}
