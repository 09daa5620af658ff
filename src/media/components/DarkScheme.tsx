import type { ReactNode } from 'react';

import { ColorSchemeContext } from '../../theme';

interface DarkSchemeProps {
  children: ReactNode;
}

/** Controls that surround or cover a photo use the dark colors in both themes. */
export function DarkScheme({ children }: DarkSchemeProps) {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>;
}
