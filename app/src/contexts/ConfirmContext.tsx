import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog, type Question } from '../components/common/ConfirmDialog';

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question>();
  const reply = useRef<(yes: boolean) => void>(undefined);

  const confirm = useCallback((asked: Question) => {
    Keyboard.dismiss();
    reply.current?.(false);
    setQuestion(asked);
    return new Promise<boolean>((resolve) => (reply.current = resolve));
  }, []);

  const answer = (yes: boolean) => {
    setQuestion(undefined);
    reply.current?.(yes);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

export function useConfirm() {
  return useContext(ConfirmContext);
}
