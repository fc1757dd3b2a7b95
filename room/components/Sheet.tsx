import type { ComponentChildren } from 'preact';
import { useId, useLayoutEffect, useRef } from 'preact/hooks';

import { IconButton } from './IconButton';

type Props = { title: string; onClose(): void; children: ComponentChildren };

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      class="sheet"
      aria-labelledby={titleId}
      onClose={onClose}
      // The content covers the dialog, so only a click on the backdrop has the dialog as its target.
      onClick={(event) => event.target === event.currentTarget && onClose()}
    >
      <div class="sheet-content">
        <header>
          <h2 id={titleId}>{title}</h2>
          <IconButton icon="close" label="Close" onClick={onClose} />
        </header>
        {children}
      </div>
    </dialog>
  );
}
