import AddUserIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import ImportIcon from '@material-symbols/svg-400/rounded/upload_file.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { OnlineActionSheet } from '../../components/OnlineActionSheet';

export function AddUserButton() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      label: 'New user',
      description: 'Enter one person’s name and e-mail',
      icon: AddUserIcon,
      onPress: () => navigation.navigate('UserEditor'),
    },
    {
      label: 'Import roster',
      description: 'Add a whole intake from a CSV file',
      icon: ImportIcon,
      onPress: () => navigation.navigate('RosterImport'),
    },
  ];

  return (
    <>
      <IconButton icon={AddUserIcon} label="Add users" color="accent" onPress={() => setIsOpen(true)} />
      <OnlineActionSheet visible={isOpen} title="Add users" actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
