import type { ComponentProps } from 'react';

import { TextField } from './TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

export function EmailField(props: Props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={320}
      {...props}
    />
  );
}
