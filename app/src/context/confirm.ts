import {createContext, useContext} from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(
  async () => false,
);

/** `if (await confirm({title, confirmLabel})) …` */
export const useConfirm = () => useContext(ConfirmContext);
