import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { Row } from './Stack';

export const ButtonRowContext = createContext(false);

/** Shares its width between buttons, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ButtonRowContext value>
      <Row gap={8} align="stretch" isWrapping>
        {children}
      </Row>
    </ButtonRowContext>
  );
}
